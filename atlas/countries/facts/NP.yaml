language: nepali
english: English is common in Kathmandu, Pokhara and on the main treks.
weekend: [6]
money:
  cards: Cards work in city hotels, usually with a fee of about 4%.
  cash: Take enough rupees for a whole trek.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a hotel porter 100 rupees. Trekking crews expect 10 to 15% of the trek's price.
emergency: { police: "100", ambulance: "102", fire: "101", note: The tourist police are on 1144. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue and rabies occur, and malaria rarely in the lowlands.
  care: Kathmandu has good travel clinics. Insure for helicopter rescue at your highest altitude.
  pharmacies: City pharmacies are well stocked, but those on trails are not.
customs:
  greeting: Say namaste with your palms together.
  dining: Eat and pass food with your right hand. Dal bhat comes with refills.
  dress: Cover shoulders and knees, and remove shoes at temples.
  shopHours: Saturday is the day of rest, and much closes for Dashain.
  alcohol: Alcohol is widely sold, but avoid it at altitude.
  manners:
    - Walk clockwise around stupas.
    - Some Hindu temples admit only Hindus.
safety:
  overview: Crime is low, and altitude, roads and landslides are the real dangers.
  night: Streets are dark and empty by 10 pm, so take a taxi.
  tips:
    - Climb slowly, and go down if altitude sickness worsens.
    - Most treks need permits and a licensed guide.
    - Stay away from protests.
advisory:
  score: 2
  reason: The main concern is political unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/nepal", asOf: 2026-08 }
transport:
  taxis: Use Pathao or inDrive, or agree the fare.
  driving: Traffic keeps to the left. Avoid night buses, above all in the monsoon.
