english: English is widely spoken.
weekend: [6, 7]
money:
  cards: A few Majuro businesses take cards.
  cash: The US dollar is the currency. Take cash to outer atolls.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Proof of measles vaccination may be asked for.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Say iakwe.
  dining: Food is shared, so accept a little.
  dress: Women cover shoulders and knees, even to swim.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 21, and most outer atolls are dry.
  manners:
    - Ask before entering land or a beach.
safety:
  overview: Crime is low, apart from petty theft.
  night: Dogs are a nuisance at night.
  tips:
    - Very high tides flood the road.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/marshall-islands", asOf: 2026-08 }
transport:
  taxis: Shared taxis run along Majuro's one road.
  driving: Traffic keeps to the right. Watch for children and animals.
