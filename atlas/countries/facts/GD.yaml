english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work in hotels and larger shops.
  cash: Carry East Caribbean dollars for buses and markets.
tipping:
  restaurants: Restaurants usually add 10%.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Tap water is treated on the main island, but drink bottled on Carriacou.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: The main hospital is in St George's. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the main towns.
customs:
  greeting: Say good morning before asking anything.
  dining: Oil down, the national dish, is a lunchtime meal.
  dress: Cover swimwear away from the beach. Camouflage clothing is illegal.
  shopHours: Most shops shut on Sundays.
  alcohol: Local rum can be too strong to take on a plane.
  manners:
    - Ask before photographing people.
safety:
  overview: Most visits are trouble-free, though robberies occur.
  night: Avoid empty beaches after dark.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/grenada", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the left. You need a local permit.
