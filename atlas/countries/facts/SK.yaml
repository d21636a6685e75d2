language: slovak
english: Younger people in cities speak English.
weekend: [6, 7]
money:
  cards: Cards work in most places.
  cash: Keep some euros for pubs, rural buses and mountain huts.
tipping:
  restaurants: Add 5 to 10% by telling the waiter the total.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "158", ambulance: "155", fire: "150", note: "112 also works, and mountain rescue is 18300." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Mountain rescue is charged for.
  pharmacies: A pharmacy is a lekáreň.
customs:
  greeting: Say dobrý deň on entering a shop.
  dining: Lunch is the main meal and starts with soup.
  dress: Dress is casual, but modest in churches.
  shopHours: Shopping centres open daily. Many museums close on Mondays.
  alcohol: The drinking age is 18.
  manners:
    - Take off your shoes in homes.
    - Validate your ticket as you board.
safety:
  overview: Slovakia is safe, with some pickpocketing in Bratislava.
  night: Old towns are safe late.
  tips:
    - High Tatra trails close from November until about June.
    - Make noise in forests, where bears live.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/slovakia", asOf: 2026-08 }
transport:
  taxis: Bolt and Uber cost less than taxis waiting at stations.
  driving: Traffic keeps to the right. Motorways need an e-vignette, and the alcohol limit is zero.
  trains: Trains link Bratislava, Poprad and Košice.
