english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards are rarely accepted.
  cash: Bring Australian dollars in cash.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "110", ambulance: "111", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: A handshake is usual.
  dining: Most restaurants are small and Chinese.
  dress: Dress is casual and modest.
  shopHours: Most shops shut on Sundays.
  alcohol: Alcohol is sold in a few shops and hotels.
  manners:
    - Do not photograph the asylum processing centres.
safety:
  overview: Crime is low.
  night: Stray dogs are aggressive at night.
  tips:
    - Currents beyond the reef are dangerous.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/nauru", asOf: 2026-08 }
transport:
  taxis: There are no taxis, so ask your hotel for transport.
  driving: Traffic keeps to the left. One road circles the island.
