language: malay
english: English is widely spoken.
weekend: [5, 7]
money:
  cards: Cards work in hotels and malls.
  cash: Carry cash for markets and water taxis. Singapore dollars are accepted at par.
tipping:
  restaurants: Tipping is not the custom.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "993", ambulance: "991", fire: "995" }
health:
  isTapWaterSafe: false
  water: Tap water is treated, but most people boil it or drink bottled.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: Hospitals are good, and serious cases go to Singapore.
  pharmacies: Pharmacies are in the main malls.
  medicines: Declare prescription medicines. Drug offences can carry the death penalty.
customs:
  greeting: Shake hands lightly, and not with the other sex unless invited.
  dining: Eat and pass food with your right hand.
  dress: Cover shoulders and knees. Mosques lend robes.
  shopHours: Everything closes from noon to 2 pm on Fridays.
  alcohol: No alcohol is sold. Non-Muslims may declare a small amount to drink in private.
  smoking: Smoking is banned in most public places.
  manners:
    - Sharia law applies to visitors, and criticising the sultan is a crime.
    - Same-sex relations are illegal, and the penalties are severe.
    - Do not eat, drink or smoke in public by day during Ramadan.
safety:
  overview: Crime is rare, but the laws are severe.
  night: The capital is quiet and safe at night.
  tips:
    - Crocodiles live in the rivers, so do not swim.
    - Take a guide in the forest.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/brunei", asOf: 2026-08 }
transport:
  taxis: Taxis are few, so use the Dart app.
  driving: Traffic keeps to the left. Roads are good.
