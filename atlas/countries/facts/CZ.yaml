language: czech
english: English is common in Prague and patchy in small towns.
weekend: [6, 7]
money:
  cards: Cards work in most places, but some pubs take only cash.
  cash: Pay in koruna. Use bank cash machines, and check the rate and fee before changing money.
tipping:
  restaurants: Add about 10% by telling the waiter the total.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 50 koruna.
emergency: { police: "158", ambulance: "155", fire: "150", note: "112 also works, with English-speaking operators." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is a lékárna, marked by a green cross.
customs:
  greeting: Say dobrý den on entering a shop or lift.
  dining: In a pub the waiter marks your beers on a slip, so do not lose it.
  dress: Dress is casual, but smart for concerts.
  shopHours: City shops open daily. Many castles close on Mondays and in winter.
  alcohol: The drinking age is 18. Street drinking is banned in much of central Prague.
  smoking: Smoking is banned inside pubs and restaurants.
  manners:
    - Stamp a paper ticket before you ride.
    - Give up your tram seat to older people.
safety:
  overview: Czechia is safe, apart from pickpockets in Prague's crowds.
  night: Centres are safe late, though Wenceslas Square draws touts.
  tips:
    - Never change money in the street.
    - Trams have priority at pedestrian crossings.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/czechia", asOf: 2026-08 }
transport:
  taxis: Use Bolt, Uber or Liftago rather than hailing a cab near the sights.
  driving: Traffic keeps to the right. Motorways need an electronic vignette, and the alcohol limit is zero.
  trains: České dráhy, RegioJet and Leo Express each sell their own tickets.
