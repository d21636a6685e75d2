language: ukrainian
english: Younger people in Kyiv and Lviv speak some English.
weekend: [6, 7]
money:
  cards: Cards work widely, except during power cuts.
  cash: Carry hryvnia in cash for outages.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: A small note is enough for a porter.
emergency: { police: "102", ambulance: "103", fire: "101", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Check your measles and polio cover, and consider hepatitis A.
  care: Hospitals are under strain, and ordinary insurance excludes war.
  pharmacies: A pharmacy is an apteka, and city ones are well stocked.
customs:
  greeting: Greet people in Ukrainian rather than Russian.
  dining: Restaurants close early for the curfew.
  dress: Do not wear military-style clothes.
  shopHours: Shops open daily, but may close during air alerts.
  alcohol: The drinking age is 18. Hours of sale are limited.
  manners:
    - Never photograph soldiers, checkpoints or the results of a strike.
    - People stop for a minute's silence at 9 am.
safety:
  overview: Ukraine is at war, and missiles and drones strike all parts of the country.
  night: Most regions have a curfew, usually from midnight to 5 am.
  tips:
    - Install the air alert app, and go to a shelter when it sounds.
    - Land near former front lines is mined.
    - Men with Ukrainian citizenship may be barred from leaving.
advisory:
  score: 4
  reason: The main concern is Russia's invasion.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/ukraine", asOf: 2026-08 }
transport:
  taxis: Uklon, Bolt and Uber work in cities outside curfew.
  driving: Traffic keeps to the right. Have your passport ready at checkpoints.
  trains: There are no flights, and trains from Poland sell out early.
