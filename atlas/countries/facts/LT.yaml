language: lithuanian
english: Most younger people speak English.
weekend: [6, 7]
money:
  cards: Contactless cards work almost everywhere.
  cash: Keep a few euros for markets and rural buses.
tipping:
  restaurants: Leave about 10% for good service, preferably in cash.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is a vaistinė, and many are inside supermarkets.
customs:
  greeting: Shake hands and say laba diena.
  dining: Portions are large, and weekday set lunches are cheap.
  dress: Dress is casual, but modest in churches.
  shopHours: Shopping centres open daily. Many museums close on Mondays.
  alcohol: The drinking age is 20. Shops stop selling at 8 pm, or 3 pm on Sundays.
  manners:
    - Soviet and Nazi symbols are banned.
    - Take off your shoes in homes.
safety:
  overview: Lithuania is safe, with some petty theft.
  night: Old towns are safe late, but take care around stations.
  tips:
    - Do not stray across the borders with Belarus or Kaliningrad.
    - Check for ticks after forest walks.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/lithuania", asOf: 2026-08 }
transport:
  taxis: Bolt is cheaper than hailing a taxi.
  driving: Traffic keeps to the right. Keep headlights on, and fit winter tyres from November.
  trains: LTG Link runs trains from Vilnius to Kaunas, Trakai and Klaipėda.
