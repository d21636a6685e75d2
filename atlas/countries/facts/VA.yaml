language: italian
english: Museum staff and guards speak English.
weekend: [7]
money:
  cards: Cards work at the museums and shops.
  cash: The euro is the currency. Keep coins for stamps.
tipping:
  restaurants: Museum cafés expect no tip.
  taxis: Round a taxi fare up.
  hotels: There are no hotels for visitors, so follow Rome's habits.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Fountain and tap water are safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: First aid posts help visitors, and the hospitals are in Rome.
  pharmacies: Rome's pharmacies are easier to reach than the Vatican's own.
customs:
  greeting: Say buongiorno to guards and staff.
  dining: Eating is not allowed in the basilica or galleries.
  dress: Shoulders and knees must be covered, or you will be turned away.
  shopHours: The museums close on most Sundays and on church holidays.
  alcohol: Alcohol may not be taken into the museums.
  manners:
    - Keep silent and take no photographs in the Sistine Chapel.
safety:
  overview: Pickpockets work the queues and crowds.
  night: St Peter's Square closes late in the evening.
  tips:
    - Entry to the basilica is free, whatever touts say.
advisory:
  score: 2
  reason: This is the level given for Italy, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/italy", asOf: 2026-08 }
transport:
  taxis: Use the rank by St Peter's Square for a metered Rome taxi.
  driving: Visitors may not drive in. In Rome, traffic keeps to the right.
