language: dutch
english: Nearly everyone speaks excellent English.
weekend: [6, 7]
money:
  cards: Many places take only cards, and a few take debit but not credit cards.
  cash: You will rarely need cash. Machines are yellow and marked Geldmaat.
  taxes: Prices include VAT. Amsterdam adds a steep tourist tax to hotel bills.
tipping:
  restaurants: Round up, or add 5 to 10% for good service.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Ring a family doctor before going to hospital, unless it is an emergency.
  pharmacies: A drogist sells painkillers, and an apotheek fills prescriptions.
customs:
  greeting: Say hallo, and expect people to be direct.
  dining: Dinner is early, and splitting the bill is normal.
  dress: Dress is casual. A raincoat beats an umbrella in the wind.
  shopHours: Shops close at about 6 pm and open late on Monday mornings.
  alcohol: The drinking age is 18. Street drinking is banned in central Amsterdam.
  smoking: Cannabis is tolerated in coffeeshops, but smoking it in Amsterdam's red-light streets is fined.
  manners:
    - Keep off the red cycle lanes.
    - Never photograph sex workers.
safety:
  overview: The Netherlands is safe, apart from pickpockets and bicycle thieves.
  night: Cities are safe late, but canals have no railings.
  tips:
    - Look both ways for bicycles and trams.
    - Never buy drugs in the street.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/netherlands", asOf: 2026-08 }
transport:
  taxis: Use a rank, Uber or Bolt, and ignore touts at Schiphol.
  driving: Traffic keeps to the right. City parking is very costly, so use park and ride.
  trains: Tap the same bank card in and out on trains, trams and buses.
  bags: Large stations have lockers.
