language: arabic
english: French is widely spoken, and English mostly in resorts.
weekend: [6, 7]
money:
  cards: Cards work in hotels and large shops.
  cash: Dinars may not be taken in or out, so keep exchange receipts to change them back.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter two or three dinars.
emergency: { police: "197", ambulance: "190", fire: "198" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Rabies occurs, so do not touch strays.
  care: Private clinics on the coast are good. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful, and towns have a night one.
customs:
  greeting: Say aslema and shake hands.
  dining: Harissa and bread come first, and food is often hot.
  dress: Cover shoulders and knees away from the beach.
  shopHours: Many shops close on summer afternoons, and museums on Mondays.
  alcohol: Hotels serve alcohol, but shops do not sell it on Fridays or in Ramadan.
  manners:
    - Same-sex relations are illegal.
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Resorts are well guarded, but avoid the Libyan border and the mountains near Algeria.
  night: Medinas empty after dark, so take a taxi.
  tips:
    - Hold your bag away from passing scooters.
    - Go into the Sahara only with a licensed guide.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/tunisia", asOf: 2026-08 }
transport:
  taxis: Yellow taxis are cheap on the meter, and shared louages link towns.
  driving: Traffic keeps to the right. Police checks are frequent.
  trains: Slow trains run down the coast from Tunis.
