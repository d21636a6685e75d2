language: spanish
english: Little English is spoken.
weekend: [6, 7]
money:
  cards: Foreign cards work only in some places.
  cash: Bring small, clean US dollar notes.
tipping:
  restaurants: Restaurants add 10%, and a little more is usual.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: The yellow fever vaccine is advised. Malaria is widespread in the south, and dengue everywhere.
  care: Public hospitals lack supplies, and private ones want payment first.
  pharmacies: Medicines can run short. Bring all the medicine that you will need.
customs:
  greeting: Friends kiss once on the cheek.
  dining: Lunch is the main meal.
  dress: People dress neatly in cities.
  shopHours: Power cuts disrupt opening hours.
  alcohol: The drinking age is 18.
  manners:
    - Do not discuss politics, since officers may search your phone.
safety:
  overview: Robbery and kidnapping are common, and foreigners have been jailed without cause.
  night: Do not travel after dark, including from the airport.
  tips:
    - Keep away from the Colombian border.
advisory:
  score: 4
  reason: The main concerns are violent crime and arbitrary arrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/venezuela", asOf: 2026-08 }
transport:
  taxis: Book a driver through your hotel.
  driving: Traffic keeps to the right. Fuel runs short, and checkpoints are frequent.
