english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in towns and lodges.
  cash: Carry pula for villages and some park gates.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a safari guide US$10 to US$20 a day, and use the camp's tip box.
emergency: { police: "999", ambulance: "997", fire: "998" }
health:
  isTapWaterSafe: false
  water: Tap water is treated in towns, but drink bottled or filtered elsewhere.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the north, including the Okavango and Chobe. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private care is good in Gaborone. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the larger towns.
customs:
  greeting: Say dumela mma to a woman and dumela rra to a man.
  dining: Receive food with both hands.
  dress: Wear neutral colours, but not camouflage.
  shopHours: Shops close early at weekends.
  alcohol: The drinking age is 18.
  manners:
    - Meat may be taken from you at veterinary fences.
safety:
  overview: Botswana is fairly safe, and wildlife is the main danger.
  night: Never walk around a camp alone at night.
  tips:
    - Keep away from river banks.
advisory:
  score: 2
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/botswana", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the left. Animals make night driving dangerous.
