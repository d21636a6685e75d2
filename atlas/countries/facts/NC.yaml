language: french
english: English is limited outside hotels.
weekend: [6, 7]
money:
  cards: Cards work in Nouméa.
  cash: Take Pacific francs to the islands and villages.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "17", ambulance: "15", fire: "18" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in Nouméa, but ask elsewhere.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day.
  care: Nouméa has a good hospital, and European health cards do not apply.
  pharmacies: Pharmacies show a green cross.
customs:
  greeting: Say bonjour to everyone.
  dining: Order a bougna, the Kanak feast, a day ahead.
  dress: Cover swimwear away from the beach.
  shopHours: Shops close at lunch and on Sunday afternoons.
  alcohol: Shop sales of alcohol are often restricted.
  manners:
    - Bring a small gift, la coutume, when visiting Kanak land.
safety:
  overview: Political unrest can block roads at short notice.
  night: Avoid driving outside Nouméa at night.
  tips:
    - Swim only in protected areas at Nouméa, because of sharks.
advisory:
  score: 2
  reason: The main concern is the risk of unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/new-caledonia", asOf: 2026-08 }
transport:
  taxis: Taxis must be booked by phone.
  driving: Traffic keeps to the right. Fuel stops are far apart in the north.
