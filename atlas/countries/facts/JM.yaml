english: English is official, and people speak Patois among themselves.
weekend: [6, 7]
money:
  cards: Cards work in resorts and larger businesses.
  cash: Carry Jamaican dollars, and ask which dollar a price is in.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag. Some all-inclusive resorts ban tips.
emergency: { police: "119", ambulance: "110", fire: "110" }
health:
  isTapWaterSafe: false
  water: Tap water is treated in towns and resorts, but drink bottled in the countryside and after storms.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: The main hospitals are in Kingston and Montego Bay. Take insurance that covers a medical flight out.
  pharmacies: Every town has a pharmacy.
customs:
  greeting: Say good morning before asking anything.
  dining: Jerk is sold by weight and is very hot.
  dress: Cover swimwear in town. Camouflage clothing is illegal.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  smoking: Small amounts of cannabis bring a fine, and taking any abroad is a serious crime.
  manners:
    - Sex between men is illegal, and hostility is common.
    - Ask before photographing people.
safety:
  overview: Resorts are guarded, but gang violence is high in parts of Kingston, Spanish Town and Montego Bay.
  night: Do not walk outside resorts after dark.
  tips:
    - Lock your room, and never resist a robber.
    - Hurricane season runs from June to November.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/jamaica", asOf: 2026-08 }
transport:
  taxis: Licensed taxis have red plates. Agree the fare before you get in.
  driving: Traffic keeps to the left. Rural roads are narrow and potholed.
