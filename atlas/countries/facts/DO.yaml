language: spanish
english: English is spoken in resorts and little elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in resorts and cities, but skimming is common.
  cash: Carry pesos outside resorts, and use cash machines inside banks.
  taxes: Restaurants add 18% tax and 10% service.
tipping:
  restaurants: Add 5 to 10% to the service charge.
  taxis: An agreed taxi fare needs no tip.
  hotels: Leave two or three US dollars a day for housekeeping.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria occurs in some provinces, including around Punta Cana.
  care: Private clinics are adequate and costly. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is a farmacia, and many deliver.
customs:
  greeting: Say buenos días or saludos on entering.
  dining: Lunch is the main meal.
  dress: People dress neatly in town, and churches refuse beachwear.
  shopHours: Small shops close on Sunday afternoons.
  alcohol: The drinking age is 18.
  manners:
    - Relations with Haiti are a sensitive subject.
    - Any amount of drugs means jail.
safety:
  overview: Resorts are generally safe, but robbery is common in cities.
  night: Take a booked ride after dark.
  tips:
    - Keep your phone away from passing motorbikes.
    - Hurricane season runs from June to November.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/dominican-republic", asOf: 2026-08 }
transport:
  taxis: Uber works in the main cities. Avoid motorbike taxis.
  driving: Traffic keeps to the right. Road deaths are among the highest anywhere, so do not drive at night.
