english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: Keep US dollars for taxis.
tipping:
  restaurants: Leave 15 to 20% in restaurants.
  taxis: Add about 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Many buildings use rain cisterns, so drink bottled or filtered water.
  vaccines: No vaccinations are required. Dengue occurs, so use insect repellent by day.
  care: Hospitals are limited and charge US prices.
  pharmacies: Each main island has pharmacies.
customs:
  greeting: Say good morning before asking anything.
  dining: Service is unhurried.
  dress: Cover swimwear away from the beach.
  shopHours: Shop hours follow the cruise ships.
  alcohol: The drinking age is 18.
  manners:
    - Sunscreens with oxybenzone, octinoxate or octocrylene are banned.
safety:
  overview: Tourist areas are mostly calm, though gun crime occurs.
  night: Take a taxi after dark in Charlotte Amalie and Christiansted.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Fares are fixed for each person.
  driving: Traffic keeps to the left. Cars have the wheel on the left too.
