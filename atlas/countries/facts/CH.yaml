language: german
english: English is widely spoken. French is the language of the west, and Italian that of Ticino.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep some francs for huts and farm shops. Euros are taken at a poor rate.
  taxes: Prices include VAT. The nightly visitor tax often buys a free local transport pass.
tipping:
  restaurants: Service is included. Round up by a few francs if you like.
  taxis: Round a taxi fare up.
  hotels: Give a porter two francs a bag.
emergency: { police: "117", ambulance: "144", fire: "118", note: "112 also works, and Rega air rescue is 1414." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. So is most fountain water.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: Care is excellent and very costly. EU and UK health cards cover part of it, but insure for mountain rescue.
  pharmacies: An Apotheke or pharmacie at a main station opens late and on Sundays.
customs:
  greeting: Say Grüezi, bonjour or buongiorno, depending on the region.
  dining: Wait until everyone is served, and meet each person's eye in a toast.
  dress: Dress is neat and casual. Take layers for the mountains even in summer.
  shopHours: Shops shut on Sundays, except at stations and in resorts.
  alcohol: The age is 16 for beer and wine in most cantons, and 18 for spirits.
  manners:
    - Keep quiet after 10 pm and on Sundays.
    - Covering your face in public is banned, with exceptions for health and weather.
safety:
  overview: Switzerland is very safe, though bags are stolen on trains.
  night: Cities are safe to walk late.
  tips:
    - Check the weather and the last cable car before a hike.
    - Many European phone plans exclude Switzerland.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/switzerland", asOf: 2026-08 }
transport:
  taxis: Taxis are very expensive. Uber works in the larger cities.
  driving: Traffic keeps to the right. Motorways need a vignette, and speeding fines are severe.
  trains: Buy your ticket before boarding, at a machine or in the SBB app.
  bags: Most large stations have lockers.
