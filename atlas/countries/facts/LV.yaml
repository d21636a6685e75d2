language: latvian
english: English is widely spoken in Riga, especially by younger people.
weekend: [6, 7]
money:
  cards: Contactless cards work almost everywhere.
  cash: Keep a few euros for market stalls.
tipping:
  restaurants: Leave about 10% for good service.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is an aptieka.
customs:
  greeting: Shake hands and say labdien.
  dining: Canteen-style restaurants are a cheap way to try local food.
  dress: Dress is neat and casual. Wear a reflector on dark roads.
  shopHours: Shopping centres open daily. Many museums close on Mondays.
  alcohol: The drinking age is 18. Shops stop selling in the early evening, and street drinking is fined.
  manners:
    - Do not open in Russian.
    - Behave respectfully at the Freedom Monument, where police arrest offenders.
safety:
  overview: Latvia is safe, with pickpockets in Riga's Old Town and market.
  night: The centre is safe late, but a few bars inflate bills.
  tips:
    - Do not follow a new acquaintance to a bar.
    - Keep to the boardwalks in bogs.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/latvia", asOf: 2026-08 }
transport:
  taxis: Use Bolt rather than taxis waiting in the Old Town.
  driving: Traffic keeps to the right. Keep headlights on by day.
  trains: Cheap trains run from Riga to Jūrmala, Sigulda and Cēsis.
