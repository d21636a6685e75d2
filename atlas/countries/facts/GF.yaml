language: french
english: Little English is spoken.
weekend: [6, 7]
money:
  cards: Cards work in coastal towns.
  cash: Take euros in cash to the interior.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "15", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe in coastal towns, but not inland.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs inland, and dengue everywhere.
  care: French state care applies, and accepts a European health card (EHIC). Take travel insurance too.
  pharmacies: Pharmacies are in the coastal towns.
customs:
  greeting: Say bonjour on entering.
  dining: Market soup stalls are the cheap lunch.
  dress: Wear long sleeves against mosquitoes.
  shopHours: Shops close for a long lunch.
  alcohol: The drinking age is 18.
  manners:
    - Some inland villages need a permit to visit.
safety:
  overview: Robbery occurs in Cayenne and Saint-Laurent.
  night: Do not walk after dark.
  tips:
    - Enter the forest only with a guide.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/french-guiana", asOf: 2026-08 }
transport:
  taxis: Taxis are few, so hire a car.
  driving: Traffic keeps to the right. Carry your passport for checkpoints.
