language: slovenian
english: English is very widely spoken.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep some euros for mountain huts and markets.
tipping:
  restaurants: Tipping is optional. Round up or leave up to 10%.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "113", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: Medicines are sold only at a lekarna.
customs:
  greeting: Say dober dan, on trails too.
  dining: A gostilna is a traditional inn, and lunch is the main meal.
  dress: Dress is casual and outdoorsy.
  shopHours: Nearly all shops shut on Sundays.
  alcohol: The drinking age is 18. Shops stop selling at 9 pm.
  manners:
    - Take off your shoes in homes and huts.
    - Wild camping is illegal.
safety:
  overview: Slovenia is very safe, and most accidents happen in the mountains.
  night: Towns are safe to walk late.
  tips:
    - Start summer hikes early to avoid thunderstorms.
    - Alpine rivers are very cold and fast.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/slovenia", asOf: 2026-08 }
transport:
  taxis: Taxis cost less when booked by phone or app.
  driving: Traffic keeps to the right. Buy an e-vignette before you join a motorway.
  trains: Buses are handier than trains for Bled, Bohinj and Piran.
