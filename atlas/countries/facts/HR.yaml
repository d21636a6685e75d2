language: croatian
english: English is widely spoken, especially on the coast.
weekend: [6, 7]
money:
  cards: Cards work in most places, but many café bars and bakeries take only cash.
  cash: Croatia uses the euro. Choose a bank's cash machine.
tipping:
  restaurants: Leave about 10% in restaurants, and round up in cafés.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "192", ambulance: "194", fire: "193", note: "112 also works, and sea rescue is 195." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Expect a small charge.
  pharmacies: A pharmacy is a ljekarna.
customs:
  greeting: Say dobar dan, or bok among friends.
  dining: Fish is priced by the kilo, so ask the weight. Café bars serve no food.
  dress: Split, Dubrovnik and Hvar fine people for swimwear in the old town.
  shopHours: Many shops shut on Sundays outside summer.
  alcohol: The drinking age is 18. Some old towns fine street drinking.
  manners:
    - Do not call the language Serbian or the country Yugoslavia.
safety:
  overview: Croatia has little street crime.
  night: Towns are safe late, but some strip clubs grossly overcharge.
  tips:
    - Wear water shoes against rocks and sea urchins.
    - Carry water and proper shoes on coastal mountains.
    - The bura wind can close bridges and stop ferries.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/croatia", asOf: 2026-08 }
transport:
  taxis: Uber and Bolt are usually cheaper than taxis at ranks.
  driving: Traffic keeps to the right. Motorways have tolls.
  trains: Buses beat trains on the coast, and Dubrovnik has no railway.
