language: french
english: English is limited outside hotels.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: Take euros in cash to mountain huts.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "15", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe, except after heavy rain.
  vaccines: No vaccinations are required. Dengue and chikungunya occur, so use repellent.
  care: French state care applies, and accepts a European health card (EHIC). Take travel insurance too.
  pharmacies: Pharmacies show a green cross.
customs:
  greeting: Say bonjour, on trails too.
  dining: Rougail, the relish served with curry, is very hot.
  dress: Bring warm layers for the mountains.
  shopHours: Shops close on Sunday afternoons.
  alcohol: The drinking age is 18.
  manners:
    - Remove shoes and leather at Tamil temples.
safety:
  overview: Crime is low, and the sea and mountains are the risks.
  night: Town centres empty early.
  tips:
    - Swim only in lagoons or netted areas, because of sharks.
    - Cyclone season runs from November to April.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/reunion", asOf: 2026-08 }
transport:
  taxis: Taxis are costly, so hire a car.
  driving: Traffic keeps to the right. Mountain roads have hundreds of bends.
