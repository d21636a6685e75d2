english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in tourist hotels, but not reliably elsewhere.
  cash: Bring small, clean US dollar notes, since cash machines are often empty.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter a dollar a bag, and a safari guide US$10 to US$20 a day.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs at Victoria Falls and in other low areas. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private clinics want cash first. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies can run short. Bring all the medicine that you will need.
customs:
  greeting: Shake hands and ask after the family.
  dining: Sadza is eaten with the right hand, after washing.
  dress: Dress is casual. Camouflage clothing is illegal.
  shopHours: Shops close at about 5 pm and early at weekends.
  alcohol: The drinking age is 18.
  manners:
    - Insulting the president or photographing State House is a crime.
    - Sex between men is illegal.
safety:
  overview: Victoria Falls and the parks are calm, while theft is common in cities.
  night: Take a taxi at night, since elephants roam Victoria Falls town.
  tips:
    - Stay away from political gatherings.
    - Expect long power cuts.
advisory:
  score: 2
  reason: The main concerns are crime and an unstable economy.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/zimbabwe", asOf: 2026-08 }
transport:
  taxis: Have your hotel book a taxi, and agree the fare.
  driving: Traffic keeps to the left. Expect potholes and police roadblocks, and do not drive at night.
