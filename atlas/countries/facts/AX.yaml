language: swedish
english: Nearly everyone speaks English.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: The euro is the currency, and you need little cash.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Tick-borne encephalitis is common here, so consider the vaccine.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: The main pharmacies are in Mariehamn.
customs:
  greeting: Say hej.
  dining: Many restaurants open only in summer.
  dress: Dress is casual.
  shopHours: Shops keep short hours outside summer.
  alcohol: The drinking age is 18. Wine and spirits are sold at Alko.
  manners:
    - Use Swedish or English rather than Finnish.
safety:
  overview: Åland has very little crime.
  night: Mariehamn is quiet and safe at night.
  tips:
    - Check for ticks after walks.
advisory:
  score: 1
  reason: This is the level given for Finland, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/finland", asOf: 2026-08 }
transport:
  taxis: Taxis must be booked.
  driving: Traffic keeps to the right. Reserve car places on archipelago ferries.
