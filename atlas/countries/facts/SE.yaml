language: swedish
english: Nearly everyone speaks excellent English.
weekend: [6, 7]
money:
  cards: Cards pay for everything, and many places refuse cash.
  cash: You are unlikely to need kronor in cash.
tipping:
  restaurants: Tipping is optional. Round up or add 5 to 10% at dinner.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112", note: "For medical advice, ring 1177." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is an apotek.
customs:
  greeting: Say hej and use first names.
  dining: The weekday dagens lunch is the best value, and fika is a pause for coffee and a bun.
  dress: Dress is neat and casual.
  shopHours: City shops open daily, with shorter weekend hours.
  alcohol: Bars serve from 18. Systembolaget, the only shop for wine and spirits, sells from 20 and shuts on Sundays.
  manners:
    - Take a numbered ticket to queue.
    - Take off your shoes in homes.
safety:
  overview: Sweden is safe for visitors, and its gang violence rarely touches them.
  night: City centres are safe late.
  tips:
    - Watch your bag at stations and hotel breakfasts.
    - Using drugs and buying sex are both crimes.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/sweden", asOf: 2026-08 }
transport:
  taxis: Fares are not capped, so read the yellow price label or use Uber, Bolt or a large firm.
  driving: Traffic keeps to the right. Keep headlights on, and watch for elk at dusk.
  trains: SJ trains are cheaper booked early.
