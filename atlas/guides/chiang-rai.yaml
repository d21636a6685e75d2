name: Chiang Rai
depth: short
country: TH
region: asia
timeZone: Asia/Bangkok
at: [19.9070, 99.8320]
categories: [city, hidden-gems]
tagline: Temples in white, blue and black
expect: >-
  Thailand's northernmost city is small and quiet, and known for the strange temples its artists have built on the outskirts.
  Tea hills and the Mekong border lie beyond. Winter mornings are cool, and crop burning makes the air unhealthy from February to April.
highlights: [Mirrored spires of the White Temple, Horns and hides at the Black House, A bowl of khao soi]
bestMonths: [1, 11, 12]
nights: [2, 3]
climate:
  highC: [28, 31, 34, 35, 33, 32, 31, 31, 31, 30, 29, 27]
  lowC: [13, 14, 17, 21, 23, 24, 23, 23, 23, 21, 17, 14]
  rainDays: [1, 1, 3, 8, 15, 16, 20, 21, 16, 9, 4, 2]
transport: { mode: taxi, kmh: 32, accessMinutes: 9, advice: "The centre is walkable, but the main sights lie in different directions. Use Grab, or hire a driver for the day." }
areas:
  - { name: Town Centre, at: [19.9090, 99.8320], stay: true, about: "Markets and guesthouses around the clock tower." }
  - { name: Rong Khun, at: [19.8380, 99.7530], about: "Farmland 13 kilometres south-west." }
  - { name: Nang Lae, at: [19.9920, 99.8605], about: "Pineapple villages on the road north." }
  - { name: Huay Pla Kang, at: [19.9490, 99.8065], about: "Low hills beyond the Kok River." }
hubs:
  - { name: Chiang Rai Airport, aka: [Mae Fah Luang Airport], is: airport, code: CEI, at: [19.9540, 99.8800], by: taxi, minutes: 20, how: "A desk in arrivals sells taxi rides." }
  - { name: Bus Terminal 1, is: coach, at: [19.9048, 99.8345], by: walk, minutes: 6, how: "Chiang Mai coaches end beside the night bazaar." }
dishes:
  - { name: khao soi, for: meal, about: "Soft and crisp noodles in coconut curry." }
  - { name: nam ngiao, for: meal, about: "Rice noodles in a tart broth of pork, tomato and kapok flowers." }
  - { name: sai ua, for: snack, about: "Grilled sausage full of lemongrass and lime leaf." }
sights:
  - { name: White Temple, aka: [Wat Rong Khun], is: temple, area: Rong Khun, at: [19.8243, 99.7632], fame: 5, minutes: 90, tags: [art, architecture, religion], setting: mixed, price: 1, hours: "08:00-17:00", best: morning, kids: great,
      why: "A bridge over grasping hands", about: "Chalermchai Kositpipat's glittering life's work has superheroes in its murals." }
  - { name: Blue Temple, aka: [Wat Rong Suea Ten], is: temple, area: Town Centre, at: [19.9234, 99.8418], fame: 5, minutes: 40, tags: [art, religion], setting: mixed, price: 0, hours: "07:00-20:00",
      why: "A white Buddha in a sapphire hall", about: "A pupil of the White Temple's maker finished it in 2016." }
  - { name: Black House, aka: [Baan Dam Museum], is: museum, area: Nang Lae, at: [19.9920, 99.8605], fame: 4, minutes: 75, tags: [art, architecture], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "Forty dark halls of bones and skins", about: "The home of the painter Thawan Duchanee." }
  - { name: Wat Huay Pla Kang, is: temple, area: Huay Pla Kang, at: [19.9490, 99.8065], fame: 4, minutes: 70, tags: [religion, views], setting: mixed, price: 1, hours: "08:00-17:30", kids: great,
      why: "Ride a lift to a goddess's forehead", about: "A 25-storey Guanyin sits beside a nine-tiered pagoda." }
  - { name: Night Bazaar, is: market, area: Town Centre, at: [19.9053, 99.8340], fame: 4, minutes: 70, tags: [food, shopping], setting: outdoor, price: 0, hours: "18:00-23:00", best: evening,
      why: "Clay-pot soup and hill-tribe cloth", about: "Stalls surround two courtyards with free music and dance." }
  - { name: Wat Phra Kaew, is: temple, area: Town Centre, at: [19.9117, 99.8277], fame: 3, minutes: 45, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "Where the Emerald Buddha was found", about: "Lightning split a stupa here in 1434, and a jade copy marks the event." }
  - { name: Singha Park, is: park, area: Rong Khun, at: [19.8530, 99.7435], fame: 3, minutes: 110, tags: [nature, animals], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Cycle between tea rows and giraffes", about: "A brewery's farm, with flower fields in winter." }
  - { name: Golden Clock Tower, is: landmark, area: Town Centre, at: [19.9071, 99.8309], fame: 3, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "19:00-19:15,20:00-20:15,21:00-21:15", best: evening,
      why: "A roundabout with a light show", about: "It changes colour to music at seven, eight and nine." }
  - { name: Hill Tribe Museum, is: museum, area: Town Centre, at: [19.9090, 99.8360], fame: 2, minutes: 50, tags: [history, local-life], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00",
      why: "Read this before visiting a village", about: "A charity's plain displays on upland peoples and the opium trade." }
  - { name: Mae Fah Luang Art and Cultural Park, is: garden, area: Town Centre, at: [19.9060, 99.7960], fame: 3, minutes: 80, tags: [art, nature], setting: mixed, price: 1, hours: "Tu-Su 08:30-16:30",
      why: "Teak halls beside still ponds", about: "Lanna carvings are kept in a pavilion made from 32 old houses." }
  - { name: Saturday Walking Street, is: market, area: Town Centre, at: [19.9090, 99.8330], fame: 3, minutes: 80, tags: [food, local-life], setting: outdoor, price: 0, hours: "Sa 17:00-22:00", best: evening,
      why: "Join the townspeople's circle dance", about: "Thanalai Road fills with food and crafts once a week." }
eateries:
  - { name: Chivit Thamma Da, area: Town Centre, at: [19.9218, 99.8450], cuisine: [thai, cafe], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-21:00", why: "A riverside garden by the Blue Temple" }
  - { name: Khao Soi Phor Jai, area: Town Centre, at: [19.9060, 99.8310], cuisine: [thai, noodles], price: 1, serves: [lunch], hours: "08:00-15:30", why: "Curry noodles on Jetyod Road" }
  - { name: Lu Lam, area: Town Centre, at: [19.9205, 99.8470], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Northern dips and laap beside the Kok" }
  - { name: Bhu Bhirom, area: Rong Khun, at: [19.8490, 99.7270], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Fried tea leaves above the plantation" }
