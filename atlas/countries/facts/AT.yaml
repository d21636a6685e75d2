language: german
english: English is widely spoken in cities and resorts.
weekend: [6, 7]
money:
  cards: Cards work in most places, but some cafés, wine taverns and huts take only cash.
  cash: Keep €50 or so on you. A cash machine is a Bankomat.
  taxes: Prices include VAT, and towns add a small nightly tax.
tipping:
  restaurants: Add 5 to 10% by telling the waiter the total as you pay.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "133", ambulance: "144", fire: "122", note: "112 also works, and mountain rescue is 140." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Much of it comes from mountain springs.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Helicopter rescue is charged separately.
  pharmacies: Even painkillers are sold only at an Apotheke, marked by a red A.
customs:
  greeting: Say Grüß Gott on entering a shop.
  dining: You may sit for hours over one coffee, and the bill comes only when you ask.
  dress: People dress smartly for concerts. Saunas are nude.
  shopHours: Nearly all shops shut on Sundays and by 6 pm on Saturdays.
  alcohol: The age is 16 for beer and wine and 18 for spirits.
  smoking: Smoking is banned inside restaurants and bars.
  manners:
    - Validate a paper ticket before you ride, since inspectors fine on the spot.
    - Nazi symbols and salutes are crimes.
safety:
  overview: Austria is very safe, apart from pickpockets in central Vienna and on trains.
  night: Cities are safe to walk late.
  tips:
    - Check weather and avalanche reports before going into the Alps.
    - Keep dogs away from cattle on mountain pastures.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/austria", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, and Uber and Bolt work in Vienna.
  driving: Traffic keeps to the right. Buy a vignette before you join a motorway.
  trains: ÖBB and Westbahn run the main line, and their tickets are not interchangeable.
