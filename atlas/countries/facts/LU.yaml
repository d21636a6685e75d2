language: french
english: English is widely spoken, and French is usual in shops and restaurants.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: A little cash is enough for markets.
tipping:
  restaurants: Service is included. Add 5 to 10% if you are pleased.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "113", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: Pharmacies show a green cross and take turns on night duty.
customs:
  greeting: Say moien, then carry on in French or English.
  dining: Many kitchens close between 2 and 7 pm.
  dress: Dress is smart casual.
  shopHours: Shops close at about 6 pm, and many shut on Sundays.
  alcohol: The drinking age is 16.
  manners:
    - Luxembourgish is a language of its own, so do not call it German.
safety:
  overview: Luxembourg is very safe, apart from some pickpocketing.
  night: The capital is quiet at night, but take care around the main station.
  tips:
    - Mullerthal's rock paths are slippery after rain.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/luxembourg", asOf: 2026-08 }
transport:
  taxis: Taxis are expensive, while buses and trams are free.
  driving: Traffic keeps to the right. Give way to the right at unmarked junctions.
  trains: Second-class trains are free within the country.
