name: Shenzhen
depth: short
country: CN
region: asia
timeZone: Asia/Shanghai
at: [22.5380, 114.0560]
categories: [city]
tagline: A megacity built in forty years
expect: >-
  Shenzhen grew from a border town to some 18 million people in four decades, and shows off with towers, gadget markets and well-kept parks.
  There is little that is old, and districts are far apart. Set up Alipay or WeChat Pay before arriving, carry your passport, and expect many Western apps to be blocked.
highlights: [Floors of circuit boards at Huaqiangbei, The skyline from Lianhua Hill, Dusk along Shenzhen Bay]
bestMonths: [3, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [20, 21, 23, 27, 30, 31, 32, 32, 32, 29, 26, 22]
  lowC: [13, 14, 17, 21, 24, 26, 27, 26, 26, 23, 19, 14]
  rainDays: [4, 6, 8, 9, 12, 16, 15, 15, 11, 4, 3, 4]
transport: { mode: metro, kmh: 32, accessMinutes: 14, advice: "The metro is signed in English and takes a QR code from Alipay. DiDi and the electric taxis are inexpensive." }
areas:
  - { name: Futian, at: [22.5420, 114.0620], stay: true, about: "The civic and business centre." }
  - { name: Luohu, at: [22.5430, 114.1140], about: "The first boom district, at the old border crossing." }
  - { name: Wutong, at: [22.5780, 114.1680], about: "Forested hills on the eastern edge." }
  - { name: Overseas Chinese Town, at: [22.5350, 113.9800], about: "Theme parks and studios under big trees." }
  - { name: Nanshan, at: [22.5150, 113.9150], about: "Technology campuses and the Shekou waterfront." }
  - { name: Buji, at: [22.6120, 114.1320], about: "A dense suburb to the north." }
hubs:
  - { name: Shenzhen Bao'an Airport, is: airport, code: SZX, at: [22.6270, 113.8070], by: metro, minutes: 50, how: "Express line 11 runs to Futian." }
  - { name: Futian station, is: station, at: [22.5415, 114.0505], by: walk, minutes: 12, how: "Trains from Hong Kong West Kowloon take about 15 minutes." }
dishes:
  - { name: coconut chicken hotpot, for: meal, about: "Chicken poached at the table in fresh coconut water." }
  - { name: Chaoshan beef hotpot, for: meal, about: "Named cuts, each dipped in clear broth for a few seconds." }
  - { name: roast pigeon, for: meal, about: "Crisp-skinned squab, a speciality of Guangming district." }
sights:
  - { name: Huaqiangbei, is: market, area: Futian, at: [22.5450, 114.0810], fame: 5, minutes: 110, tags: [shopping, science], setting: indoor, price: 0, hours: "10:30-18:30",
      why: "Every part of every gadget", about: "Towers full of tiny booths sell chips, drones and convincing fakes.", tip: "It shuts for a week or more at Chinese New Year." }
  - { name: Ping An Finance Centre, aka: [Free Sky], is: viewpoint, area: Futian, at: [22.5367, 114.0503], fame: 5, minutes: 70, tags: [views, architecture], setting: indoor, price: 3, hours: "10:00-20:00", best: sunset,
      why: "The 116th floor, facing Hong Kong", about: "From here the border is a line between towers and fish ponds." }
  - { name: Lianhuashan Park, is: park, area: Futian, at: [22.5560, 114.0545], fame: 4, minutes: 80, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-22:00", effort: moderate, kids: great,
      why: "Kites, and Deng Xiaoping in bronze", about: "His statue strides along the hilltop towards the city he licensed." }
  - { name: Window of the World, is: theme-park, area: Overseas Chinese Town, at: [22.5380, 113.9690], fame: 4, minutes: 200, tags: [architecture], setting: outdoor, price: 3, hours: "09:30-21:00", kids: great,
      why: "The pyramids next to the Eiffel Tower", about: "Some 130 scaled-down monuments, built when few Chinese could travel." }
  - { name: Splendid China Folk Village, is: theme-park, area: Overseas Chinese Town, at: [22.5340, 113.9840], fame: 4, minutes: 200, tags: [history, music], setting: outdoor, price: 3, hours: "10:00-20:00", kids: great,
      why: "A knee-high Great Wall and horse shows", about: "Miniature landmarks adjoin staged villages of China's minorities." }
  - { name: OCT Loft, is: quarter, area: Overseas Chinese Town, at: [22.5425, 113.9880], fame: 3, minutes: 80, tags: [art, shopping], setting: mixed, price: 0, hours: "10:00-22:00",
      why: "Galleries in television factories", about: "Bookshops and coffee roasters have moved into the 1980s sheds." }
  - { name: Shenzhen Museum, is: museum, area: Futian, at: [22.5460, 114.0570], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "The official story of the boom", about: "Assembly lines and dormitories are recreated under the Civic Centre's winged roof." }
  - { name: Nantou Ancient Town, is: quarter, area: Nanshan, at: [22.5440, 113.9170], fame: 4, minutes: 80, tags: [history, food], setting: outdoor, price: 0, hours: "24/7",
      why: "A Ming gate into an urban village", about: "The old county seat has been smartened with snack shops and small exhibitions." }
  - { name: Shenzhen Bay Park, is: park, area: Overseas Chinese Town, at: [22.5220, 113.9880], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-23:00", best: sunset,
      why: "Wading birds below the skyline", about: "A shore path runs for miles past mangroves where spoonbills winter." }
  - { name: Dafen Oil Painting Village, aka: [Dafen Village], is: quarter, area: Buji, at: [22.6120, 114.1320], fame: 3, minutes: 90, tags: [art, shopping], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "Van Goghs painted while you wait", about: "Thousands of copyists work in the alleys, and some give lessons." }
  - { name: Dongmen, is: market, area: Luohu, at: [22.5480, 114.1140], fame: 3, minutes: 75, tags: [shopping, food], setting: mixed, price: 0, hours: "10:00-22:30", best: evening,
      why: "Skewers and cheap clothes under neon", about: "The site of the original market town." }
  - { name: Fairy Lake Botanical Garden, is: garden, area: Wutong, at: [22.5780, 114.1680], fame: 3, minutes: 160, tags: [nature, religion], setting: outdoor, price: 1, hours: "08:00-18:00", effort: moderate,
      why: "Cycads, fossil trees and a temple", about: "Shuttle buses cross a wide valley under Wutong Mountain." }
eateries:
  - { name: Fanlou Huaqiangbei, area: Futian, at: [22.5480, 114.0840], cuisine: [dim-sum], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-21:30", why: "All-day dim sum on Zhenhua Road" }
  - { name: Shang Garden, area: Futian, at: [22.5385, 114.0525], cuisine: [chinese], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-14:30,17:30-21:30", book: advised, why: "Formal Chinese at the Futian Shangri-La" }
  - { name: Laurel Restaurant Luohu, area: Luohu, at: [22.5340, 114.1140], cuisine: [cantonese, dim-sum], price: 2, serves: [lunch, dinner], hours: "08:00-21:30", why: "Roast goose above the border mall" }
