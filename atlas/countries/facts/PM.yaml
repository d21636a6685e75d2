language: french
english: Some English is spoken in tourism.
weekend: [6, 7]
money:
  cards: Cards work in most places.
  cash: The euro is the currency, and some shops take Canadian dollars.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "15", fire: "18" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: There is one hospital, and serious cases go to Canada.
  pharmacies: Saint-Pierre has a pharmacy.
customs:
  greeting: Say bonjour on entering.
  dining: Restaurants are few, so book.
  dress: Bring windproof layers.
  shopHours: Shops close from noon to 2 pm and on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Clocks are half an hour ahead of Newfoundland's.
safety:
  overview: Crime is very rare.
  night: The town is safe at night.
  tips:
    - Fog often delays ferries and flights.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/saint-pierre-and-miquelon", asOf: 2026-08 }
transport:
  taxis: Book taxis by phone.
  driving: Traffic keeps to the right. Horses roam on Miquelon.
