language: spanish
english: Little English is spoken outside tour firms.
weekend: [6, 7]
money:
  cards: Cards work in city hotels and restaurants, but check the exchange rate.
  cash: Bring clean US dollars to change, and carry bolivianos for everything rural.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter 5 to 10 bolivianos.
emergency: { police: "110", ambulance: "118", fire: "119", note: "If there is no answer, try 911." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. The lowlands call for the yellow fever vaccine, with proof, and malaria advice.
  care: Private clinics in La Paz and Santa Cruz are adequate. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is a farmacia, and Farmacorp is a large chain.
customs:
  greeting: Shake hands and say buenos días.
  dining: Salteñas are for mid-morning, and lunch is the main meal.
  dress: Bring warm layers and sunglasses for the high plateau.
  shopHours: Many shops close for lunch and on Sundays.
  alcohol: The drinking age is 18. Alcohol hits harder at altitude.
  manners:
    - Ask before photographing people.
    - Coca leaf is legal here, but not to take home.
safety:
  overview: Violent crime is uncommon, but roadblocks can strand you for days.
  night: Take a radio taxi after dark, and avoid El Alto.
  tips:
    - La Paz is above 3,600 metres, so rest on arrival.
    - Never cross a roadblock.
    - Do not get into a car with anyone claiming to be police.
advisory:
  score: 2
  reason: The main concerns are political unrest and roadblocks.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bolivia", asOf: 2026-08 }
transport:
  taxis: Ring a radio taxi, and agree the fare.
  driving: Traffic keeps to the right. Mountain roads are dangerous, and fuel runs short.
