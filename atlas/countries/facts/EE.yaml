language: estonian
english: English is widely spoken, especially by younger people.
weekend: [6, 7]
money:
  cards: Contactless cards work almost everywhere, including Tallinn's buses.
  cash: You need cash only at some markets.
tipping:
  restaurants: Tipping is optional, and 10% rewards good service.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is an apteek, and most shopping centres have one.
customs:
  greeting: Say tere with a short handshake.
  dining: Weekday lunch specials are the best value.
  dress: Dress is casual. Pedestrians must wear a reflector in the dark.
  shopHours: Shopping centres open daily until about 9 pm.
  alcohol: The drinking age is 18. Shops sell alcohol only from 10 am to 10 pm.
  manners:
    - Take off your shoes in homes.
    - Do not call Estonia Russian or assume that people speak Russian.
safety:
  overview: Estonia is safe, with some pickpocketing in Tallinn's Old Town.
  night: Streets are safe late, though bar areas get rowdy at weekends.
  tips:
    - Watch for ice underfoot and falling icicles in winter.
    - Do not stray over the Russian border on lakes or rivers.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/estonia", asOf: 2026-08 }
transport:
  taxis: Use Bolt, since street taxis set their own prices.
  driving: Traffic keeps to the right. Keep headlights on, and watch for elk.
  trains: Elron trains run from Tallinn to Tartu and Narva.
