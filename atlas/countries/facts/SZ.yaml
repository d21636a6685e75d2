english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in towns and lodges.
  cash: South African rand notes are accepted at par.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about 10 emalangeni.
emergency: { police: "999", ambulance: "977", fire: "933" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the eastern lowlands.
  care: Serious cases go to South Africa. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Mbabane and Manzini.
customs:
  greeting: Say sawubona.
  dining: Eat and pass food with your right hand.
  dress: Women wear skirts at royal ceremonies.
  shopHours: Shops close early at weekends.
  alcohol: The drinking age is 18.
  manners:
    - Do not criticise the king or photograph royal homes.
safety:
  overview: Eswatini is usually calm, but protests can turn violent.
  night: Do not walk after dark.
  tips:
    - Stay away from demonstrations.
advisory:
  score: 2
  reason: The main concerns are crime and occasional unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/eswatini", asOf: 2026-08 }
transport:
  taxis: Book a taxi through your hotel.
  driving: Traffic keeps to the left. Cattle stray on the roads.
