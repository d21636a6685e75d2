language: french
english: English and Italian are widely spoken alongside French.
weekend: [6, 7]
money:
  cards: Cards work everywhere.
  cash: Monaco uses the euro, and you need little cash.
tipping:
  restaurants: Service is included, and 5 to 10% more is usual in smart places.
  taxis: Round a taxi fare up.
  hotels: Give a porter or valet about €5.
emergency: { police: "17", ambulance: "18", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Care is excellent and costly, and European health cards do not apply.
  pharmacies: Pharmacies show a green cross and share night duty.
customs:
  greeting: Say bonjour on entering anywhere.
  dining: Book ahead for dinner, and check prices first.
  dress: Bare chests and bare feet are banned away from the beach. Casinos expect smart clothes.
  shopHours: Many shops shut on Sundays.
  alcohol: The age for drinking and for casinos is 18.
  manners:
    - Bring your passport to enter a casino.
    - Do not photograph people in hotels or gaming rooms.
safety:
  overview: Monaco is one of the safest places in Europe.
  night: The streets are safe at any hour.
  tips:
    - Watch your bag on the train from Nice.
    - Many streets close around the Grand Prix.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/monaco", asOf: 2026-08 }
transport:
  taxis: Taxis cannot be hailed, so use a rank or book. Public lifts save the climbs.
  driving: Traffic keeps to the right. Use the underground car parks.
  trains: Frequent trains reach Nice in about 25 minutes.
