english: Nearly everyone speaks English.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Danish kroner are accepted beside Faroese notes.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: The main hospital is in Tórshavn, and EU health cards do not apply.
  pharmacies: Only the largest towns have a pharmacy.
customs:
  greeting: Say hey and use first names.
  dining: Restaurants are few outside Tórshavn, so book.
  dress: Bring waterproofs and wool in any month.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18. Wine and spirits are sold at state shops.
  manners:
    - Much land is private, and some trails charge a fee.
safety:
  overview: Crime is rare, and cliffs and fog are the dangers.
  night: Towns are safe at any hour.
  tips:
    - Turn back if fog comes down.
advisory:
  score: 2
  reason: This is the level given for Denmark, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/denmark", asOf: 2026-08 }
transport:
  taxis: Taxis must be booked.
  driving: Traffic keeps to the right. Undersea tunnels have tolls, and sheep stray on roads.
