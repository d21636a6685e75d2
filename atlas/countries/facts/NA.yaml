english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in towns and lodges.
  cash: Carry cash for fuel and park fees. South African rand is accepted at par.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Taxi tips are optional, and car guards get a few dollars.
  hotels: Give a porter N$10 to N$20, and use the lodge's staff tip box.
emergency: { police: "10111", ambulance: "10111", fire: "10111", note: "Ambulance and fire numbers vary by town, so ring the police, or 112 from a mobile." }
health:
  isTapWaterSafe: true
  water: Tap water is safe in the main towns, but ask at lodges and camps.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the north. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals in Windhoek are good, but distances are vast. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the larger towns only.
customs:
  greeting: Greet people and ask how they are first.
  dining: Menus are heavy on game and beef.
  dress: Dress is casual, and desert nights are cold.
  shopHours: Shops close at about 5 pm, and at lunchtime at weekends.
  alcohol: The drinking age is 18. Shops sell none on Saturday afternoon or Sunday.
  manners:
    - Ask before photographing Himba, Herero or San people.
safety:
  overview: Crashes on gravel roads are the main danger, and muggings occur in Windhoek.
  night: Do not walk in towns after dark.
  tips:
    - Carry water and two spare tyres.
    - Leave nothing in view in a car.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/namibia", asOf: 2026-08 }
transport:
  taxis: Have your hotel book a taxi.
  driving: Traffic keeps to the left. Keep below 80 km/h on gravel, and never drive at night.
