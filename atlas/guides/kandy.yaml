name: Kandy
aka: [Maha Nuwara]
depth: short
country: LK
region: asia
timeZone: Asia/Colombo
at: [7.2930, 80.6380]
categories: [city]
tagline: The hill capital of the sacred tooth
expect: "Sri Lanka's last kingdom held out in these hills until 1815, and its temple remains the island's chief shrine. The centre is small, set round a lake and thick with bus fumes. Rooms cost several times more during the Esala Perahera processions in July or August."
highlights: [Drummers at the Temple of the Tooth, Palm avenues at Peradeniya, Carved pillars at Embekke]
bestMonths: [1, 2, 3, 7, 8]
nights: [2, 3]
climate:
  highC: [28, 30, 31, 31, 30, 28, 28, 28, 28, 29, 28, 27]
  lowC: [18, 18, 20, 21, 22, 22, 21, 21, 20, 20, 20, 19]
  rainDays: [6, 5, 7, 14, 11, 14, 14, 12, 13, 17, 16, 12]
transport: { mode: taxi, kmh: 17, accessMinutes: 6, advice: "Walk the lake and town, and take tuk-tuks uphill. Hire one for a half day to see the village temples." }
areas:
  - { name: Lake and town, at: [7.2930, 80.6380], stay: true, about: "The temple, the bazaar and guesthouses on the slopes." }
  - { name: Peradeniya, at: [7.2690, 80.5960], about: "A university suburb in a loop of the Mahaweli." }
  - { name: Hantana, at: [7.2690, 80.6330], about: "Tea slopes south of town." }
  - { name: Western temples, at: [7.2280, 80.5660], about: "Paddy villages with 14th-century shrines." }
hubs:
  - { name: Bandaranaike Airport, is: airport, code: CMB, at: [7.1750, 79.8860], by: taxi, minutes: 190, how: "Book a car for the winding road up from the coast." }
  - { name: Kandy station, is: station, at: [7.2897, 80.6323], by: taxi, minutes: 10, how: "Landslides have cut the hill line before, so check that trains are running." }
dishes:
  - { name: rice and curry, for: meal, about: "A mound of rice with dal, jackfruit and half a dozen side dishes." }
  - { name: string hoppers, for: meal, about: "Steamed noodle mats with coconut sambol." }
  - { name: curd and treacle, for: snack, diets: [vegetarian], about: "Buffalo yoghurt under smoky kithul palm syrup." }
sights:
  - { name: Temple of the Tooth, aka: [Sri Dalada Maligawa], is: temple, area: Lake and town, at: [7.2936, 80.6413], fame: 5, minutes: 100, tags: [religion, history], setting: mixed, price: 1, hours: "05:30-20:00",
      why: "The relic that conferred the crown", about: "Pilgrims in white file past a gold casket holding a tooth of the Buddha.", tip: "The shrine opens for offerings at about 05:30, 09:30 and 18:30. Cover shoulders and knees." }
  - { name: Royal Botanic Gardens, aka: [Peradeniya Gardens], is: garden, area: Peradeniya, at: [7.2683, 80.5967], fame: 5, minutes: 150, tags: [nature], setting: outdoor, price: 2, hours: "08:00-17:00", kids: great,
      why: "Orchids, giant bamboo and flying foxes", about: "Sixty hectares of lawns and avenues have been planted since 1821." }
  - { name: Kandy Lake, is: park, area: Lake and town, at: [7.2922, 80.6400], fame: 4, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Monitor lizards on the last king's lake", about: "A path of about three kilometres follows its cloud-shaped wall." }
  - { name: Kandyan dance show, aka: [Kandyan Cultural Centre], is: show, area: Lake and town, at: [7.2922, 80.6435], fame: 4, minutes: 70, tags: [music], setting: indoor, price: 1, hours: "16:50-18:00", kids: great,
      why: "Backflips, drums and fire-walking", about: "The hour-long performance finishes in time for evening worship next door." }
  - { name: Bahirawakanda Buddha, is: viewpoint, area: Lake and town, at: [7.2955, 80.6305], fame: 3, minutes: 40, tags: [views, religion], setting: outdoor, price: 1, hours: "07:00-19:00", best: sunset, effort: moderate,
      why: "Stairs up a white Buddha's back", about: "The statue is visible from nearly every street in town." }
  - { name: Udawattakele Forest, is: hike, area: Lake and town, at: [7.2990, 80.6425], fame: 3, minutes: 100, tags: [nature, animals], setting: outdoor, price: 1, hours: "07:00-16:30", effort: moderate,
      why: "The kings' private jungle", about: "Lianas hang over tracks right behind the palace; leeches follow rain." }
  - { name: Kandy Central Market, is: market, area: Lake and town, at: [7.2915, 80.6340], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:00-18:00", best: morning,
      why: "Red bananas and wood apples", about: "Fruit and spice stalls surround a garden court." }
  - { name: Ceylon Tea Museum, is: museum, area: Hantana, at: [7.2688, 80.6327], fame: 3, minutes: 65, tags: [history, food], setting: indoor, price: 1, hours: "Tu-Sa 08:30-15:45; Su 08:30-15:00",
      why: "Old rollers, then a cup upstairs", about: "A factory of 1925 explains how tea replaced coffee." }
  - { name: International Buddhist Museum, is: museum, area: Lake and town, at: [7.2947, 80.6417], fame: 2, minutes: 55, tags: [religion, art], setting: indoor, price: 1, hours: "08:00-18:00",
      why: "One faith, a room for each country", about: "Models and statues occupy the former British law courts." }
  - { name: British Garrison Cemetery, is: landmark, area: Lake and town, at: [7.2930, 80.6437], fame: 2, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-17:00",
      why: "Planters felled by fever and elephants", about: "The caretaker knows the story behind each stone." }
  - { name: Lankatilaka Temple, aka: [Lankatilaka Vihara], is: temple, area: Western temples, at: [7.2339, 80.5650], fame: 3, minutes: 45, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-17:30", effort: moderate,
      why: "A painted shrine on a bare rock", about: "Buddha and Hindu gods have shared the building since 1344." }
  - { name: Embekke Devalaya, aka: [Embekka Devalaya], is: temple, area: Western temples, at: [7.2180, 80.5678], fame: 3, minutes: 35, tags: [art, religion], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "Wrestlers and swans cut in timber", about: "Every pillar of the drummers' hall carries different panels." }
eateries:
  - { name: Balaji Dosai, area: Lake and town, at: [7.2945, 80.6378], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:30-21:00",
      why: "Quick dosas near the temple gate" }
  - { name: Kandyan Muslim Hotel, area: Lake and town, at: [7.2930, 80.6345], cuisine: [sri-lankan], price: 1, serves: [lunch, dinner], diets: [halal], hours: "07:00-21:00; Fr 14:00-21:00",
      why: "Kottu and samosas by the clock tower" }
  - { name: Devon Restaurant, area: Lake and town, at: [7.2931, 80.6368], cuisine: [sri-lankan], price: 1, serves: [breakfast, lunch, dinner], hours: "08:00-20:00",
      why: "The town canteen on Dalada Veediya" }
  - { name: Sharon Inn, area: Lake and town, at: [7.2875, 80.6425], cuisine: [sri-lankan], price: 2, serves: [dinner], diets: [vegetarian], hours: "19:30-21:30", book: required,
      why: "A guesthouse buffet of home curries" }
