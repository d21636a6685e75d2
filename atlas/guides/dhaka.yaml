name: Dhaka
aka: [Dacca]
depth: short
country: BD
region: asia
timeZone: Asia/Dhaka
at: [23.7410, 90.3960]
categories: [city]
tagline: Rickshaw bells and river ferries
expect: "Bangladesh's capital is one of the most crowded places on earth, and a foreign visitor is met with open curiosity. Mughal remains hide in the lanes by the river. Traffic can swallow hours, winter air is foul, and rallies may turn violent, so read your government's travel advice first."
highlights: [The launches at Sadarghat, Louis Kahn's parliament, Biryani in the old town]
bestMonths: [1, 2, 11, 12]
nights: [2, 3]
climate:
  highC: [25, 28, 32, 34, 33, 33, 32, 32, 32, 32, 30, 26]
  lowC: [13, 16, 21, 24, 25, 26, 26, 26, 26, 24, 19, 15]
  rainDays: [1, 2, 3, 7, 12, 15, 19, 17, 14, 7, 1, 1]
transport: { mode: taxi, kmh: 11, accessMinutes: 8, advice: "Use Uber or Pathao across town and cycle rickshaws in the old lanes. The metro passes over the jams between Motijheel, Shahbag and Agargaon." }
areas:
  - { name: Shahbag, aka: [Ramna], at: [23.7360, 90.3970], stay: true, about: "The university, parks and museums." }
  - { name: Old Dhaka, at: [23.7120, 90.4020], about: "The Mughal town on the Buriganga." }
  - { name: Sher-e-Bangla Nagar, at: [23.7680, 90.3750], about: "The planned government district." }
hubs:
  - { name: Hazrat Shahjalal Airport, is: airport, code: DAC, at: [23.8465, 90.4050], by: taxi, minutes: 60, how: "Arrange a hotel car and ask for the elevated expressway." }
  - { name: Kamalapur station, is: station, at: [23.7320, 90.4260], by: taxi, minutes: 30, how: "Green auto-rickshaws wait under the concrete canopy." }
dishes:
  - { name: kacchi biryani, for: meal, diets: [halal], about: "Mutton, potato and rice sealed raw in one pot." }
  - { name: bhorta, for: meal, about: "Small mashes of vegetable or fish, sharp with mustard oil." }
  - { name: fuchka, for: snack, about: "Crisp shells of spiced peas with tamarind water." }
sights:
  - { name: Lalbagh Fort, is: castle, area: Old Dhaka, at: [23.7190, 90.3881], fame: 5, minutes: 75, tags: [history, architecture], setting: outdoor, price: 1, hours: "Tu-Sa 10:00-17:00; Mo 14:30-17:00; Fr 10:00-12:30,14:30-17:00", kids: great,
      why: "A Mughal fort never finished", about: "Work is said to have stopped when the governor's daughter died; her tomb is at its centre." }
  - { name: Ahsan Manzil, aka: [Pink Palace], is: palace, area: Old Dhaka, at: [23.7086, 90.4060], fame: 5, minutes: 65, tags: [history], setting: indoor, price: 1, hours: "Sa-We 10:30-16:30; Fr 15:00-17:30",
      why: "The nawabs' pink house on the river", about: "Its rooms were refurnished from photographs taken in 1904." }
  - { name: Sadarghat, is: landmark, area: Old Dhaka, at: [23.7058, 90.4085], fame: 4, minutes: 60, tags: [local-life, views], setting: outdoor, price: 1, hours: "06:00-20:00", best: sunset,
      why: "Triple-decker ferries, bow to bow", about: "Rowing boats thread between the launches loading for the delta." }
  - { name: National Parliament House, aka: [Jatiya Sangsad Bhaban], is: landmark, area: Sher-e-Bangla Nagar, at: [23.7590, 90.3787], fame: 4, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Concrete cut with circles and triangles", about: "Without a permit, Kahn's building is seen from Manik Mia Avenue." }
  - { name: Liberation War Museum, is: museum, area: Sher-e-Bangla Nagar, at: [23.7757, 90.3697], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00", kids: dull,
      why: "How the country was born in 1971", about: "Families gave the belongings on show, and some photographs are graphic." }
  - { name: Bangladesh National Museum, is: museum, area: Shahbag, at: [23.7375, 90.3945], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Sa-We 10:30-16:30; Fr 15:00-19:00",
      why: "Black stone gods and famine sketches", about: "Zainul Abedin's drawings stand out among more than forty galleries." }
  - { name: Star Mosque, aka: [Tara Masjid], is: mosque, area: Old Dhaka, at: [23.7155, 90.4017], fame: 3, minutes: 25, tags: [religion, art], setting: mixed, price: 0, hours: "Sa-Th 09:00-12:00,14:00-16:00",
      why: "Mount Fuji in a mosque's tiles", about: "A merchant covered it in broken china and Japanese tilework." }
  - { name: Armenian Church, is: church, area: Old Dhaka, at: [23.7124, 90.4021], fame: 3, minutes: 25, tags: [history], setting: mixed, price: 0, hours: "10:00-16:00",
      why: "All that is left of the jute traders", about: "A caretaker unlocks the gate to the church of 1781." }
  - { name: Shankhari Bazaar, is: market, area: Old Dhaka, at: [23.7100, 90.4095], fame: 3, minutes: 40, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "09:30-20:00", best: morning,
      why: "Conch shells sawn into bangles", about: "Hindu craftsmen work in houses barely three metres wide." }
  - { name: Dhakeshwari Temple, is: temple, area: Old Dhaka, at: [23.7231, 90.3901], fame: 3, minutes: 25, tags: [religion], setting: mixed, price: 0, hours: "08:00-13:00,16:00-20:00",
      why: "The goddess said to have named Dhaka", about: "Four small Shiva shrines stand by the tank of the national temple." }
  - { name: Shaheed Minar, is: landmark, area: Shahbag, at: [23.7272, 90.3966], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "For students who died for a language", about: "The memorial of the 1952 protests is a short walk from red-brick Curzon Hall." }
  - { name: Ramna Park, is: park, area: Shahbag, at: [23.7378, 90.4010], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "06:00-12:00,15:00-18:00", kids: great,
      why: "A lake boardwalk away from the horns", about: "The Bengali new year is sung in under its trees each April." }
  - { name: Hatirjheel, is: viewpoint, area: Shahbag, at: [23.7530, 90.4020], fame: 2, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "06:00-21:30", best: evening,
      why: "Coloured bridges over a city lake", about: "Keep to the busy stretch by the water-taxi jetty after dark." }
eateries:
  - { name: Haji Biryani, area: Old Dhaka, at: [23.7200, 90.4078], cuisine: [bangladeshi], price: 1, serves: [lunch, dinner], diets: [halal], hours: "12:00-21:00",
      why: "One dish, made since 1939" }
  - { name: Hotel Al-Razzaque, area: Old Dhaka, at: [23.7185, 90.4095], cuisine: [bangladeshi], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "07:00-23:00",
      why: "Mutton leg roast in Bangshal" }
  - { name: Nirob Hotel, area: Old Dhaka, at: [23.7218, 90.3995], cuisine: [bangladeshi], price: 1, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "11:30-22:00",
      why: "A table covered in little bhortas" }
  - { name: Star Kabab Dhanmondi, area: Shahbag, at: [23.7395, 90.3815], cuisine: [bangladeshi], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "07:00-23:00",
      why: "Skewers, naan and sweet tea" }
