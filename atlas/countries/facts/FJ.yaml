english: English is official and spoken everywhere.
weekend: [6, 7]
money:
  cards: Resorts take cards, usually with a fee of about 3%.
  cash: Take Fijian dollars to the outer islands, which have few cash machines.
tipping:
  restaurants: Tipping is not expected.
  taxis: Taxi drivers do not expect a tip.
  hotels: Many resorts have a shared staff fund instead of tips.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or boiled water, above all outside Suva and Nadi.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. There is no malaria.
  care: Care is limited outside Suva and Nadi. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the main towns only.
customs:
  greeting: Say bula to everyone.
  dining: When offered kava, clap once, drink it all and clap three times.
  dress: In villages, cover shoulders and knees and take off hats and sunglasses.
  shopHours: Most shops shut on Saturday afternoon and Sunday.
  alcohol: The drinking age is 18.
  manners:
    - Bring kava root as a gift when you visit a village.
    - Never touch anyone's head.
safety:
  overview: Resorts are safe, while theft occurs in towns.
  night: Take a taxi after dark in Suva and Nadi.
  tips:
    - Cyclone season runs from November to April.
    - Currents are strong in reef passages.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/fiji", asOf: 2026-08 }
transport:
  taxis: Licensed taxis have LT on the plate and should use the meter.
  driving: Traffic keeps to the left. Animals wander on the roads at night.
