english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Contactless cards work everywhere.
  cash: You will rarely need cash.
  taxes: Prices include tax. Cafés often add a surcharge on Sundays and holidays.
tipping:
  restaurants: Tipping is optional, and 10% rewards a special meal.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "000", ambulance: "000", fire: "000", note: 112 also works from a mobile. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. No others are required.
  care: Care is excellent. Visitors from the UK, New Zealand and some European countries get essential treatment under Medicare.
  pharmacies: A pharmacy is called a chemist.
  medicines: Declare medicines, and bring at most three months' supply with the prescription.
customs:
  greeting: Say hello or g'day, and use first names.
  dining: Order at the counter in pubs. BYO means that you may bring wine.
  dress: Dress is casual. Wear a hat and strong sunscreen.
  shopHours: Shops close at about 5.30 pm, and many cafés by 3 pm.
  alcohol: The drinking age is 18. Alcohol is sold in bottle shops.
  smoking: Smoking is banned in outdoor dining areas, and vapes are sold only by pharmacies.
  manners:
    - Declare all food, plants and muddy boots on arrival, or face a large fine.
    - Respect signs about photography at Aboriginal sites.
safety:
  overview: Australia is safe, and sun, surf and distance are the real dangers.
  night: Cities are safe late, though bar districts get rowdy.
  tips:
    - Swim between the red and yellow flags.
    - In the tropical north, obey crocodile and jellyfish signs.
    - Check bushfire warnings in summer.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/australia", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, and Uber and DiDi work in cities.
  driving: Traffic keeps to the left. Avoid country roads at dusk, when kangaroos cross.
  trains: Cities are far apart, so most people fly between them.
