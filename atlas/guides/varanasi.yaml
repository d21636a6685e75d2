name: Varanasi
aka: [Benares, Banaras, Kashi]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [25.3075, 83.0080]
categories: [city]
tagline: Life and death on the Ganges steps
expect: "Hindus come here to bathe, pray and cremate their dead, all in the open along the river. The lanes behind are crowded, dirty and easy to get lost in. From July to September the Ganges covers the steps and boats are often banned; its water is unsafe at any season."
highlights: [A boat along the ghats at dawn, Fire worship at Dashashwamedh, The Buddha's first sermon ground at Sarnath]
bestMonths: [2, 3, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [22, 27, 33, 39, 41, 39, 34, 33, 33, 32, 29, 24]
  lowC: [9, 12, 17, 22, 26, 28, 26, 26, 25, 21, 15, 10]
  rainDays: [2, 1, 1, 1, 1, 5, 13, 13, 9, 2, 0, 0]
transport: { mode: taxi, kmh: 13, accessMinutes: 12, advice: "Vehicles stop at Godowlia crossing, and the rest is on foot. Walking along the ghats is often quicker than a rickshaw behind them." }
areas:
  - { name: Old city, at: [25.3095, 83.0105], stay: true, about: "Alleys between the main ghats and the golden temple." }
  - { name: Assi, at: [25.2860, 83.0030], stay: true, about: "The calmer southern end, near the university." }
  - { name: Sarnath, at: [25.3800, 83.0240], about: "A Buddhist village ten kilometres north." }
  - { name: Ramnagar, at: [25.2700, 83.0260], about: "The maharaja's town on the far bank." }
hubs:
  - { name: Varanasi Airport, is: airport, code: VNS, at: [25.4500, 82.8560], by: taxi, minutes: 65, how: "Ask your hotel to meet the taxi where the road ends." }
  - { name: Varanasi Junction, is: station, at: [25.3275, 82.9865], by: taxi, minutes: 30, how: "Auto-rickshaws go as far as Godowlia." }
dishes:
  - { name: kachori sabzi, for: meal, diets: [vegetarian], about: "Puffed bread and potato curry, sold until mid-morning." }
  - { name: tamatar chaat, for: snack, diets: [vegetarian], about: "Hot spiced tomato mash with ghee and syrup." }
  - { name: malaiyo, for: snack, diets: [vegetarian], about: "Saffron milk foam made only in winter." }
sights:
  - { name: Ganges boat ride, is: boat, area: Old city, at: [25.3065, 83.0106], fame: 5, minutes: 90, tags: [views, religion], setting: outdoor, price: 2, daylight: true, hours: "Oct 15-Jun 05:30-18:00", best: morning, kids: great,
      why: "The ghats from the water", about: "Boatmen pass bathers, palaces and pyres on a slow loop.", tip: "Settle the price first and insist on life jackets." }
  - { name: Ganga Aarti, aka: [Dashashwamedh Ghat], is: show, area: Old city, at: [25.3069, 83.0104], fame: 5, minutes: 80, tags: [religion, music], setting: outdoor, price: 0, hours: "17:45-19:30; Apr-Sep 18:30-20:15",
      why: "Bells, conches and flaming lamps", about: "Priests salute the river at dusk before a tightly packed crowd." }
  - { name: Kashi Vishwanath Temple, is: temple, area: Old city, at: [25.3109, 83.0107], fame: 5, minutes: 90, tags: [religion], setting: mixed, price: 1, hours: "05:00-11:00,12:30-18:30",
      why: "Shiva's gold-spired shrine", about: "A broad stone corridor now joins the temple to the river.", tip: "Foreigners need a passport; phones and bags stay outside." }
  - { name: Manikarnika Ghat, is: landmark, area: Old city, at: [25.3108, 83.0141], fame: 4, minutes: 30, tags: [religion], setting: outdoor, price: 0, hours: "24/7", kids: no,
      why: "The pyres that never go out", about: "Bodies are carried here through the lanes day and night.", tip: "Take no photographs and ignore requests for firewood money." }
  - { name: Dhamek Stupa, aka: [Sarnath], is: ruins, area: Sarnath, at: [25.3808, 83.0245], fame: 4, minutes: 70, tags: [history, religion], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "Where the Buddha first taught", about: "Pilgrims circle a great drum of brick and stone among monastery foundations." }
  - { name: Sarnath Museum, is: museum, area: Sarnath, at: [25.3763, 83.0227], fame: 4, minutes: 50, tags: [art, history], setting: indoor, price: 1, hours: "Sa-Th 09:00-17:00",
      why: "The lions on India's banknotes", about: "Ashoka's polished capital shares the halls with a famous teaching Buddha." }
  - { name: Assi Ghat, is: landmark, area: Assi, at: [25.2887, 83.0067], fame: 4, minutes: 50, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Lemon tea on the students' steps", about: "The southernmost big ghat has music at dawn and idlers until late." }
  - { name: Vishwanath Gali, is: market, area: Old city, at: [25.3093, 83.0093], fame: 3, minutes: 45, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "09:30-21:00", best: morning,
      why: "A bazaar two people wide", about: "Bangles, wooden toys and offerings are sold along the pilgrims' route." }
  - { name: Ramnagar Fort, is: castle, area: Ramnagar, at: [25.2696, 83.0250], fame: 3, minutes: 70, tags: [history], setting: mixed, price: 1, hours: "10:00-17:00", kids: great,
      why: "Dusty palanquins and old motor cars", about: "The worn riverside palace also keeps an astronomical clock." }
  - { name: Bharat Kala Bhavan, is: museum, area: Assi, at: [25.2716, 82.9958], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Mo-Fr 10:30-16:30; May-Jun Mo-Fr 10:30-12:30", kids: dull,
      why: "Miniatures on a tree-lined campus", about: "The university's museum also shows Banarasi brocade." }
  - { name: Durga Temple, aka: [Durga Kund Mandir], is: temple, area: Assi, at: [25.2886, 82.9993], fame: 2, minutes: 25, tags: [religion], setting: mixed, price: 0, hours: "06:00-12:00,16:00-20:00",
      why: "Red from plinth to spire", about: "A Bengali queen built it beside a square tank in the 18th century." }
  - { name: Panchganga Ghat, is: viewpoint, area: Old city, at: [25.3150, 83.0180], fame: 2, minutes: 35, tags: [views, history], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset, effort: moderate,
      why: "Quiet steps under Aurangzeb's mosque", about: "Five rivers are said to meet below this steep northern ghat." }
eateries:
  - { name: Kashi Chaat Bhandar, area: Old city, at: [25.3094, 83.0052], cuisine: [street-food], price: 1, serves: [dinner, snack], diets: [vegetarian], hours: "15:00-22:00",
      why: "Tomato chaat in clay bowls" }
  - { name: Pizzeria Vaatika Cafe, area: Assi, at: [25.2895, 83.0064], cuisine: [pizza, indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", kids: great,
      why: "Apple pie on a river terrace" }
  - { name: Baati Chokha, area: Old city, at: [25.3265, 82.9975], cuisine: [north-indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:30",
      why: "Ember-baked village food in Teliyabag" }
  - { name: Dosa Cafe, area: Old city, at: [25.3083, 83.0105], cuisine: [south-indian], price: 1, serves: [lunch], diets: [vegetarian], hours: "Th-Tu 10:30-16:00",
      why: "A few tables behind Man Mandir Ghat" }
