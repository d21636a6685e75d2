language: arabic
english: French is widely spoken, and English very little.
weekend: [5, 6]
money:
  cards: Foreign cards work only in top hotels and a few cash machines.
  cash: Bring euros in cash. Street exchange is illegal, and dinars cannot be changed abroad.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 200 dinars.
emergency: { police: "1548", ambulance: "14", fire: "14", note: "Outside towns, ring the gendarmerie on 1055." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private clinics in Algiers are the best choice. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are plentiful and use French brand names.
customs:
  greeting: Say salaam alaykum, and let a woman offer her hand first.
  dining: Couscous is the Friday meal, and few restaurants open by day in Ramadan.
  dress: Cover shoulders and knees.
  shopHours: Almost everything shuts on Friday morning.
  alcohol: Only some hotels and restaurants serve alcohol.
  manners:
    - Drones and binoculars are confiscated.
    - Same-sex relations are illegal.
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: The northern cities are heavily policed, while the southern and eastern borders carry a risk of kidnapping.
  night: Avoid the Casbah of Algiers after dark.
  tips:
    - Travel in the Sahara only with a licensed agency.
    - The border with Morocco is closed.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/algeria", asOf: 2026-08 }
transport:
  taxis: Use the Yassir app, or agree the fare.
  driving: Traffic keeps to the right. Checkpoints are frequent.
  trains: Trains link Algiers, Oran and Constantine.
