english: English is spoken in Addis Ababa's hotels and by guides.
weekend: [6, 7]
money:
  cards: Only large hotels take cards.
  cash: Carry birr, and keep exchange receipts.
tipping:
  restaurants: Leave 5 to 10% in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "991", ambulance: "907", fire: "939", note: "If there is no answer, try 911." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Yellow fever, hepatitis A and typhoid vaccines are advised. Malaria occurs in the lowlands, but not in Addis Ababa.
  care: Care is limited even in the capital. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies run short. Bring all the medicine that you will need.
customs:
  greeting: Shake hands and say selam.
  dining: Eat injera from a shared plate with your right hand. Wednesdays and Fridays are meat-free for many.
  dress: Remove shoes in churches, where women cover their hair.
  shopHours: Many shops shut on Sundays.
  alcohol: Honey wine, tej, is stronger than it tastes.
  manners:
    - Local clocks count from dawn, six hours off, so confirm which time is meant.
    - Binoculars and drones may be confiscated.
    - Same-sex relations are illegal.
safety:
  overview: Addis Ababa is fairly calm, but there is fighting and kidnapping in Amhara, Oromia, Tigray and the borderlands.
  night: Take a booked taxi after dark.
  tips:
    - Fly between cities rather than driving.
    - Watch for pickpockets at Merkato.
advisory:
  score: 3
  reason: The main concerns are armed conflict and unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/ethiopia", asOf: 2026-08 }
transport:
  taxis: Use the Ride or Feres apps in Addis Ababa.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
