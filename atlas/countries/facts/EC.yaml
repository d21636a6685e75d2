language: spanish
english: English is spoken by guides and in hotels, and little elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in larger businesses, often with a fee in the Galápagos.
  cash: Ecuador uses the US dollar, and notes above $20 are often refused.
  taxes: The Galápagos entry fee is large and usually paid in cash.
tipping:
  restaurants: Smarter restaurants add 10%, and nothing more is needed.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. The Amazon calls for the yellow fever vaccine and malaria advice, and proof may be asked for if you come from a neighbouring country.
  care: Private hospitals in Quito and Cuenca are good. Insure for a medical flight from the Galápagos.
  pharmacies: Fybeca and Sana Sana are the main pharmacy chains.
customs:
  greeting: Say buenos días to everyone present.
  dining: The set lunch, almuerzo, is the main meal.
  dress: Bring layers and strong sunscreen for the highlands.
  shopHours: Malls open daily, and small shops shut on Sundays.
  alcohol: The drinking age is 18. Sunday sales are limited.
  manners:
    - Stay two metres from Galápagos wildlife, and take nothing from the islands.
    - Ask before photographing Indigenous people.
safety:
  overview: The Galápagos and Cuenca are calm, but gang violence is severe in Guayaquil, on the coast and near Colombia.
  night: Take a booked taxi after dark, and check for curfews.
  tips:
    - Keep your bag on your lap on buses.
    - Take your first day in Quito slowly, because of the altitude.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/ecuador", asOf: 2026-08 }
transport:
  taxis: Use an app or have your hotel call, since street taxis carry a risk of robbery.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
