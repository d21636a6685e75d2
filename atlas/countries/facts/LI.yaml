language: german
english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: The Swiss franc is the currency, and euros are taken at a poor rate.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Round a taxi fare up.
  hotels: Give a porter two francs a bag.
emergency: { police: "117", ambulance: "144", fire: "118", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: Care is excellent and costly, and serious cases go to Switzerland.
  pharmacies: There are pharmacies in Vaduz and Schaan.
customs:
  greeting: The local hello is hoi.
  dining: Kitchens close early, and set lunches are the best value.
  dress: Dress is neat and casual.
  shopHours: Most shops shut on Sundays.
  alcohol: The age is 16 for beer and wine and 18 for spirits.
  manners:
    - Keep quiet after 10 pm and on Sundays.
safety:
  overview: Liechtenstein has almost no street crime.
  night: Villages are safe and quiet at night.
  tips:
    - The Fürstensteig trail is exposed, so go only in dry weather.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/liechtenstein", asOf: 2026-08 }
transport:
  taxis: Taxis are few and costly, but buses are frequent.
  driving: Traffic keeps to the right. Swiss and Austrian motorways need vignettes.
