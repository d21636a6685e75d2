language: spanish
english: English is limited outside surf towns and hotels.
weekend: [6, 7]
money:
  cards: Cards work in cities and resorts.
  cash: The US dollar is the currency. Bring notes of $20 or less.
tipping:
  restaurants: Restaurants usually add 10%.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals in San Salvador are good. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful in towns.
customs:
  greeting: Say buenos días on entering.
  dining: Pupusas are eaten by hand, at breakfast or supper.
  dress: Dress is casual, but modest in churches.
  shopHours: Malls open daily, and museums close on Mondays.
  alcohol: The drinking age is 18. The limit for drivers is zero.
  manners:
    - Take care with talk of gangs or the president.
safety:
  overview: Gang crime has fallen sharply, but emergency powers allow arrest without charge.
  night: Tourist districts are patrolled. Take a ride elsewhere after dark.
  tips:
    - Carry your passport for police checks.
    - Pacific beaches have powerful rip currents.
advisory:
  score: 2
  reason: The main concerns are crime and the risk of arbitrary arrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/el-salvador", asOf: 2026-08 }
transport:
  taxis: Uber works around San Salvador.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
