language: arabic
english: French is more useful than English, though guides and riads speak both. Moroccan Arabic differs much from the standard.
weekend: [6, 7]
money:
  cards: Cards work in hotels and smart restaurants, but rarely in the souks.
  cash: Draw dirhams on arrival and keep small change. Only a small amount may be taken out.
tipping:
  restaurants: Leave about 10%, or a few dirhams in a café.
  taxis: Round a taxi fare up.
  hotels: Give a porter 10 to 20 dirhams.
emergency: { police: "19", ambulance: "15", fire: "15", note: "Outside towns, ring the gendarmerie on 177." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Rabies occurs, so do not touch strays or monkeys.
  care: Private clinics in big cities are good. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies show a green crescent, and the one on duty is the pharmacie de garde.
customs:
  greeting: Say salaam alaykum, and touch your heart after a handshake.
  dining: Eat from your side of a shared tagine, with bread in your right hand.
  dress: Cover shoulders and knees away from the beach.
  shopHours: Souks open until about 8 pm and are quiet on Fridays.
  alcohol: Licensed hotels and restaurants serve alcohol, but street drinking is illegal.
  manners:
    - Most mosques are closed to non-Muslims.
    - Same-sex relations and sex outside marriage are illegal.
    - Drones are confiscated, and criticising the king is a crime.
safety:
  overview: Violent crime is uncommon, but touts and pickpockets work the medinas.
  night: Keep to the main lanes after dark. Women often get unwanted attention.
  tips:
    - Ignore anyone who says that a street is closed and offers to lead you.
    - Agree a price before henna or a photograph.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/morocco", asOf: 2026-08 }
transport:
  taxis: Petits taxis work within a town and should use the meter. Agree the fare for a grand taxi.
  driving: Traffic keeps to the right. Speed checks are frequent.
  trains: ONCF trains are good, with a fast line from Tangier to Casablanca.
