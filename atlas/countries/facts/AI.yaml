english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work in hotels and most restaurants.
  cash: US dollars are accepted everywhere.
tipping:
  restaurants: Restaurants usually add 15% for service.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: There is one small hospital. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in The Valley.
customs:
  greeting: Say good morning before asking anything.
  dining: Many restaurants close in September and October.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Nude and topless bathing are illegal.
safety:
  overview: Crime against visitors is rare.
  night: Roads are poorly lit.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/anguilla", asOf: 2026-08 }
transport:
  taxis: Taxi fares are fixed by zone.
  driving: Traffic keeps to the left. Hire firms sell the local permit.
