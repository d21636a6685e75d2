english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Many businesses take Visa and Mastercard.
  cash: Bring New Zealand dollars in cash.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: true
  water: Tap water comes from deep bores and is generally safe.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day.
  care: There is one small hospital. Take insurance that covers a medical flight out.
  pharmacies: The hospital has the only pharmacy.
customs:
  greeting: Say fakaalofa lahi atu.
  dining: Restaurants take turns to open, so book.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Fishing and boating are not allowed on Sundays.
safety:
  overview: Crime is very rare.
  night: Roads are unlit.
  tips:
    - Check the tide before entering pools and caves.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/niue", asOf: 2026-08 }
transport:
  taxis: There is no public transport, so hire a car.
  driving: Traffic keeps to the left. Wave to other drivers.
