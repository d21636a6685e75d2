english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in larger hotels.
  cash: Carry paʻanga, above all on outer islands.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are mostly in Nukuʻalofa.
customs:
  greeting: Say mālō e lelei.
  dining: Wait for grace before eating.
  dress: Going shirtless in public is illegal away from beaches.
  shopHours: Nearly all business is banned on Sundays.
  alcohol: Only resorts serve alcohol on Sundays.
  manners:
    - Swim with whales only through a licensed operator.
    - Sex between men is illegal.
safety:
  overview: Tonga is generally safe, with some petty theft.
  night: Dogs roam at night, so take a taxi.
  tips:
    - Cyclone season runs from November to April.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/tonga", asOf: 2026-08 }
transport:
  taxis: Taxis have a T on the plate. Agree the fare before you get in.
  driving: Traffic keeps to the left. Pigs wander on the roads.
