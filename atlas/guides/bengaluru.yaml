name: Bengaluru
aka: [Bangalore]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [12.9745, 77.6050]
categories: [city]
tagline: Old trees, crisp dosas and beer
expect: "India's software capital sits at 900 metres, so its weather is mild for most of the year. It has few great monuments and is best enjoyed through its parks, breakfast rooms and pubs. The traffic is among the slowest anywhere, and pavements are broken."
highlights: [An early walk in Lalbagh, Masala dosa in Basavanagudi, The flower floor of KR Market]
bestMonths: [1, 2, 11, 12]
nights: [2, 3]
climate:
  highC: [28, 31, 33, 34, 33, 30, 28, 28, 29, 28, 27, 27]
  lowC: [16, 18, 20, 22, 22, 20, 20, 20, 20, 20, 18, 16]
  rainDays: [0, 0, 1, 3, 7, 6, 7, 10, 10, 8, 4, 1]
transport: { mode: taxi, kmh: 14, accessMinutes: 8, advice: "Take the purple or green metro line where it fits, and call auto-rickshaws by app for the rest. Double any road time at rush hour." }
areas:
  - { name: MG Road, at: [12.9760, 77.5990], stay: true, about: "The old cantonment centre beside Cubbon Park." }
  - { name: Basavanagudi, at: [12.9500, 77.5750], about: "Traditional streets south of the old market town." }
  - { name: Malleswaram, at: [13.0020, 77.5700], about: "Northern suburbs west of the palace grounds." }
hubs:
  - { name: Kempegowda Airport, is: airport, code: BLR, at: [13.1989, 77.7069], by: taxi, minutes: 80, how: "App taxis and Vayu Vajra buses run all night." }
  - { name: KSR Bengaluru station, is: station, at: [12.9781, 77.5695], by: metro, minutes: 25, how: "The purple line goes straight to MG Road." }
dishes:
  - { name: masala dosa, for: meal, diets: [vegetarian], about: "Here it is thick, brown and fried in plenty of ghee." }
  - { name: bisi bele bath, for: meal, diets: [vegetarian], about: "Rice and lentils cooked soft with tamarind and spice." }
  - { name: Mysore pak, for: snack, diets: [vegetarian], about: "A crumbling fudge of gram flour, sugar and ghee." }
sights:
  - { name: Lalbagh Botanical Garden, aka: [Lal Bagh], is: garden, area: Basavanagudi, at: [12.9507, 77.5848], fame: 5, minutes: 100, tags: [nature], setting: outdoor, price: 1, hours: "06:00-19:00", best: morning, kids: great,
      why: "Giant trees and an iron glasshouse", about: "Hyder Ali began the garden in 1760 round a dome of very ancient rock." }
  - { name: Bangalore Palace, is: palace, area: Malleswaram, at: [12.9987, 77.5920], fame: 5, minutes: 75, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "A maharaja's idea of Windsor", about: "Mock-Tudor turrets hide hunting trophies and a yellow durbar hall." }
  - { name: Cubbon Park, is: park, area: MG Road, at: [12.9763, 77.5929], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "06:00-18:00", kids: great,
      why: "Bamboo shade in the middle of town", about: "A red library and the High Court stand among the trees." }
  - { name: Vidhana Soudha, is: landmark, area: MG Road, at: [12.9796, 77.5912], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The state's granite parliament", about: "Seen from the pavement, its front declares that government work is God's work." }
  - { name: KR Market, aka: [Krishna Rajendra Market], is: market, area: Basavanagudi, at: [12.9650, 77.5762], fame: 4, minutes: 60, tags: [local-life], setting: mixed, price: 0, hours: "06:00-19:00", best: morning,
      why: "Garlands coiled like rope", about: "Look down on the flower sellers from the floor above." }
  - { name: Tipu Sultan's Summer Palace, is: palace, area: Basavanagudi, at: [12.9594, 77.5737], fame: 3, minutes: 35, tags: [history], setting: mixed, price: 1, hours: "08:30-17:30",
      why: "An open hall of teak arches", about: "Traces of floral painting survive from 1791." }
  - { name: Bull Temple, aka: [Dodda Basavana Gudi], is: temple, area: Basavanagudi, at: [12.9429, 77.5682], fame: 3, minutes: 30, tags: [religion], setting: mixed, price: 0, hours: "06:30-12:00,17:30-20:00",
      why: "Nandi carved from one boulder", about: "Fruit bats roost in Bugle Rock park next door." }
  - { name: Museum of Art and Photography, aka: [MAP], is: gallery, area: MG Road, at: [12.9745, 77.5968], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:30",
      why: "Indian art from textiles to film posters", about: "Changing shows occupy a steel-clad building opened in 2023." }
  - { name: Visvesvaraya Museum, aka: [Visvesvaraya Industrial and Technological Museum], is: museum, area: MG Road, at: [12.9752, 77.5963], fame: 3, minutes: 100, tags: [science], setting: indoor, price: 1, hours: "09:30-18:00", kids: great,
      why: "Levers, engines and a moving dinosaur", about: "School parties work the exhibits hard on weekday mornings." }
  - { name: National Gallery of Modern Art, is: gallery, area: MG Road, at: [12.9895, 77.5880], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-17:00",
      why: "The Tagores and Sher-Gil in a mansion", about: "A reflecting pool separates the old house from its new wing." }
  - { name: ISKCON Temple, is: temple, area: Malleswaram, at: [13.0098, 77.5511], fame: 3, minutes: 70, tags: [religion], setting: mixed, price: 0, hours: "07:30-13:00,16:15-20:00", effort: moderate,
      why: "Glass and gold for Krishna", about: "A one-way route climbs past chanting devotees to the main hall." }
  - { name: Church Street, is: nightlife, area: MG Road, at: [12.9750, 77.6050], fame: 3, minutes: 80, tags: [nightlife, shopping], setting: mixed, price: 0, hours: "11:00-23:00", best: evening,
      why: "Second-hand books, buskers and pubs", about: "Start at Blossom Book House and follow the crowd." }
eateries:
  - { name: MTR, aka: [Mavalli Tiffin Rooms], area: Basavanagudi, at: [12.9552, 77.5856], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "Tu-Su 06:30-11:00,12:30-20:30",
      why: "Where the rava idli was invented" }
  - { name: Vidyarthi Bhavan, area: Basavanagudi, at: [12.9450, 77.5715], cuisine: [south-indian], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Sa-Th 06:30-11:30,14:30-20:00",
      why: "Dosas stacked up the waiter's arm" }
  - { name: Koshy's, area: MG Road, at: [12.9757, 77.6015], cuisine: [indian], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-22:30",
      why: "The writers' canteen on St Mark's Road" }
  - { name: Nagarjuna, area: MG Road, at: [12.9732, 77.6092], cuisine: [andhra], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:30,19:00-22:30",
      why: "Fiery meals on Residency Road" }
  - { name: Karavalli, area: MG Road, at: [12.9722, 77.6087], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:30-15:00,19:00-23:00", book: advised,
      why: "West-coast recipes in a courtyard" }
