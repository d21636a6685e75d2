language: italian
english: Staff in the old town speak some English.
weekend: [6, 7]
money:
  cards: Cards work in most places.
  cash: San Marino uses the euro. Keep coins for parking.
tipping:
  restaurants: A cover charge is usual, and no tip is expected.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "113", ambulance: "118", fire: "115" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: There is one state hospital. Take insurance, since European health cards may not apply.
  pharmacies: Pharmacies are run by the state and show a green cross.
customs:
  greeting: Say buongiorno on entering a shop.
  dining: Meals follow Italian hours, and piadina is the quick lunch.
  dress: Wear shoes with grip, and cover your shoulders in the basilica.
  shopHours: Old town shops open daily in season and close by early evening.
  alcohol: Drink is usually taken with food, and drink-driving limits are strict.
  manners:
    - The people are Sammarinese, so do not call them Italian.
safety:
  overview: San Marino has very little crime.
  night: The old town is quiet and safe at night.
  tips:
    - Cliff paths between the towers are slippery when wet.
    - Replica weapons sold here may be illegal to take home.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/san-marino", asOf: 2026-08 }
transport:
  taxis: Taxis are few. A cable car climbs from Borgo Maggiore.
  driving: Traffic keeps to the right. Park below the walls.
  trains: There is no railway, so take the bus from Rimini.
