english: English is official, and Pijin is the common language.
weekend: [6, 7]
money:
  cards: Cards work in Honiara's hotels.
  cash: Take cash to the other islands.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "999", ambulance: "911", fire: "988" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. Proof of measles vaccination may be asked for.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are mostly in Honiara.
customs:
  greeting: Shake hands gently.
  dining: Grace is said before meals.
  dress: Cover your thighs in villages.
  shopHours: Most shops shut on Sundays.
  alcohol: Avoid kwaso, the illegal home brew.
  manners:
    - Landowners charge a kastom fee for reefs and trails.
    - Same-sex relations are illegal.
safety:
  overview: The outer islands are calm, while Honiara has theft and occasional riots.
  night: Take a taxi after dark in Honiara.
  tips:
    - Ask about crocodiles before swimming.
    - Do not touch wartime shells.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/solomon-islands", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the left. Few roads are paved.
