language: norwegian
english: Nearly everyone speaks excellent English.
weekend: [6, 7]
money:
  cards: Cards pay for almost everything. The local Vipps app needs a Nordic account.
  cash: You will rarely need cash.
tipping:
  restaurants: Tipping is optional. Round up or add up to 10% at dinner.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "113", fire: "110", note: "For a doctor out of hours, ring 116 117." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. An urgent care clinic is a legevakt.
  pharmacies: A pharmacy is an apotek.
customs:
  greeting: Say hei and use first names.
  dining: Dinner is early and costly, and many people pack a lunch.
  dress: Dress is casual. Bring wool and waterproofs in any season.
  shopHours: Most shops shut on Sundays.
  alcohol: The age is 18, or 20 for spirits. Wine is sold only at Vinmonopolet, and shop beer sales stop at 8 pm, or 6 pm on Saturdays.
  manners:
    - Take off your shoes in homes.
    - You may camp on open land, at least 150 metres from houses.
safety:
  overview: Norway is very safe, and mountain weather is the main danger.
  night: Cities are safe late.
  tips:
    - Check yr.no before a hike, and turn back in good time.
    - Cliffs and waterfalls are rarely fenced.
    - Never go on a glacier without a guide.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/norway", asOf: 2026-08 }
transport:
  taxis: Taxis are very expensive and prices vary, so get a quote in an app.
  driving: Traffic keeps to the right. Tolls are automatic, fines are steep and some passes close in winter.
  trains: Entur sells tickets for all trains, which are cheaper booked early.
