english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely on Saipan.
  cash: Take US dollars to Tinian and Rota.
tipping:
  restaurants: Leave 10 to 15% in restaurants.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Saipan has one hospital. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are on Saipan.
customs:
  greeting: Say håfa adai.
  dining: Food is shared generously at fiestas.
  dress: Dress is casual.
  shopHours: Shops open daily in Garapan.
  alcohol: The drinking age is 21.
  manners:
    - Behave quietly at the war memorials.
safety:
  overview: Crime is low, apart from theft from cars.
  night: Keep to lit streets at night.
  tips:
    - The Grotto has strong currents.
    - Do not touch wartime shells.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/northern-mariana-islands", asOf: 2026-08 }
transport:
  taxis: Taxis are costly, so most visitors hire a car.
  driving: Traffic keeps to the right. Roads are slick when wet.
