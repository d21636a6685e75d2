language: arabic
english: English is common in hotels and at the sights.
weekend: [5, 6]
money:
  cards: Hotels take cards, and most major sights accept nothing else.
  cash: Keep plenty of small pound notes for tips and toilets.
tipping:
  restaurants: Add 5 to 10% in cash on top of the service charge.
  taxis: Round a taxi fare up.
  hotels: Give porters and cleaners about a US dollar's worth in pounds. Small tips, called baksheesh, are expected everywhere.
emergency: { police: "122", ambulance: "123", fire: "180", note: The tourist police are on 126. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Use private hospitals in Cairo and the resorts. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful, and many deliver.
  medicines: Tramadol and codeine are controlled, and carrying them without approval can mean prison.
customs:
  greeting: Say salaam alaykum, and let a woman offer her hand first.
  dining: Eat and pass food with your right hand. Dinner is late.
  dress: Cover shoulders and knees outside resorts. Women cover their hair in mosques.
  shopHours: Shops open late into the night and pause for Friday prayers.
  alcohol: Hotels and licensed bars serve from 21, and street drinking is illegal.
  manners:
    - Drones are banned, and photographing police or military sites can lead to arrest.
    - Do not criticise the government. LGBT people have been arrested through dating apps.
safety:
  overview: The Nile sights and Red Sea resorts are heavily guarded, but avoid North Sinai and the Libyan border.
  night: Streets are busy late, though women are often harassed.
  tips:
    - Agree the whole price before any camel, carriage or boat ride.
    - Check a dive boat's safety record.
    - Do not swim in the Nile.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/egypt", asOf: 2026-08 }
transport:
  taxis: Use Uber or Careem in Cairo and Alexandria, and agree fares elsewhere.
  driving: Traffic keeps to the right. Hire a driver rather than a car.
  trains: Trains run along the Nile, and foreigners pay a higher fare.
