english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work at most businesses on Rarotonga and Aitutaki.
  cash: New Zealand dollars are used. Local coins are worthless elsewhere.
tipping:
  restaurants: Tipping is not the custom.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "999", ambulance: "998", fire: "996" }
health:
  isTapWaterSafe: false
  water: Drink bottled water, or refill at the treated water stations.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day.
  care: Rarotonga has a small hospital, and serious cases go to New Zealand. Take insurance that covers a medical flight out.
  pharmacies: Rarotonga has a few pharmacies.
customs:
  greeting: Say kia orana.
  dining: Grace is said before meals, and restaurants need booking.
  dress: Cover swimwear away from the beach, and dress up for church.
  shopHours: Most shops close at Saturday lunchtime until Monday.
  alcohol: The drinking age is 18. Shop sales are limited on Sundays.
  manners:
    - Camping is not allowed, so book a bed before you fly.
    - Sunday is for church and rest.
safety:
  overview: Crime is low, apart from theft from beaches and scooters.
  night: Roads are unlit, and dogs wander.
  tips:
    - Never swim in the reef passages.
    - Cyclone season runs from November to April.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cook-islands", asOf: 2026-08 }
transport:
  taxis: Taxis are few. Buses circle Rarotonga in both directions.
  driving: Traffic keeps to the left. Scooter riders need a helmet and may need a local test.
