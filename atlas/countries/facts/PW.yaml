english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in Koror.
  cash: The US dollar is the currency, and state permits are often paid in cash.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: Koror has one hospital. Insure for diving and a medical flight.
  pharmacies: Pharmacies are only in Koror.
customs:
  greeting: Say alii.
  dining: Fruit bat soup is a local dish, so read the menu.
  dress: Cover swimwear away from the beach.
  shopHours: Shops open daily in Koror.
  alcohol: The drinking age is 21.
  smoking: Vapes are illegal.
  manners:
    - Sunscreens that harm reefs are banned.
safety:
  overview: Palau has little crime.
  night: Koror is quiet at night.
  tips:
    - Currents at dive sites are strong.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/palau", asOf: 2026-08 }
transport:
  taxis: Taxis are booked by phone, at fixed fares.
  driving: Traffic keeps to the right. Speed limits are low.
