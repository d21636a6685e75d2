name: Beijing
aka: [Peking, Pékin]
depth: full
country: CN
region: asia
timeZone: Asia/Shanghai
at: [39.9135, 116.4050]
categories: [city]
tagline: Imperial halls and grey-brick lanes
expect: >-
  Beijing is laid out on a north-south axis through the Forbidden City, with courtyard lanes surviving between very wide roads.
  Sights are huge, so two a day is plenty. Carry your passport everywhere and reserve the main ones a week ahead; many shut on Mondays.
  Set up Alipay or WeChat Pay before arriving, and expect Western apps to be blocked on local networks. Avoid Lunar New Year and the first weeks of May and October.
highlights:
  - Walking the Forbidden City from gate to gate
  - Watchtowers on the Great Wall at Mutianyu
  - Morning exercise at the Temple of Heaven
  - Roast duck carved at the table
  - Hutong lanes around the Drum Tower
bestMonths: [4, 5, 9, 10]
nights: [4, 6]
climate:
  highC: [2, 6, 13, 21, 27, 31, 32, 31, 26, 19, 10, 4]
  lowC: [-7, -4, 2, 9, 15, 20, 23, 22, 16, 9, 1, -5]
  rainDays: [1, 1, 2, 3, 4, 8, 10, 8, 5, 3, 2, 1]
transport:
  mode: metro
  kmh: 28
  accessMinutes: 18
  advice: >-
    The subway is signed in English, scans all bags and accepts foreign bank cards or an Alipay code at the gate.
    Didi, inside Alipay, calls cheap cars without any Chinese. Blocks are far longer than they look on a map, and checkpoints slow every walk near Tiananmen.
areas:
  - { name: Wangfujing, aka: [Dongcheng], at: [39.9135, 116.4050], stay: true, about: "Big hotels and department stores just east of the palace." }
  - { name: Imperial City, aka: [Tiananmen], at: [39.9170, 116.3900], about: "The palace, its parks and the square in front of it." }
  - { name: Qianmen, at: [39.8945, 116.3900], stay: true, about: "The old merchants' and theatre quarter outside the front gate." }
  - { name: Gulou, aka: [Shichahai], at: [39.9385, 116.3890], stay: true, about: "Lakes and the largest stretch of surviving hutongs, with courtyard hotels." }
  - { name: Yonghegong, at: [39.9440, 116.4110], stay: true, about: "Temple streets under scholar trees in the north-east of the old city." }
  - { name: Tiantan, at: [39.8830, 116.4100], about: "The southern district around the imperial altars." }
  - { name: Chaoyang, aka: [CBD], at: [39.9230, 116.4480], stay: true, about: "Embassies, office towers and most of the nightlife." }
  - { name: Dashanzi, at: [39.9840, 116.4900], about: "Former electronics works on the road to the airport." }
  - { name: Haidian, at: [40.0000, 116.2820], about: "Universities and the emperors' summer gardens in the north-west." }
  - { name: Western Hills, at: [39.9940, 116.1950], about: "Wooded slopes at the end of the Xijiao tram line." }
  - { name: Xicheng, at: [39.9220, 116.3460], about: "The quieter western half of the centre." }
  - { name: Olympic Green, at: [39.9960, 116.3880], about: "The 2008 venues at the northern end of the city's axis." }
  - { name: Panjiayuan, at: [39.8740, 116.4520], about: "A residential district by the south-east third ring road." }
hubs:
  - { name: Beijing Capital International Airport, is: airport, code: PEK, at: [40.0540, 116.6090], by: train, minutes: 65, how: "The Capital Airport Express meets the subway at Dongzhimen and Beixinqiao." }
  - { name: Beijing Daxing International Airport, is: airport, code: PKX, at: [39.5098, 116.4105], by: train, minutes: 80, how: "Take the Daxing Airport Express to Caoqiao and change to line 19 or 10." }
  - { name: Beijing South station, is: station, at: [39.8637, 116.3727], by: metro, minutes: 40, how: "Shanghai and Tianjin trains arrive above subway lines 4 and 14." }
  - { name: Beijing West station, is: station, at: [39.8936, 116.3151], by: metro, minutes: 45, how: "Trains from Xi'an and Hong Kong connect with lines 7 and 9." }
dishes:
  - { name: Peking duck, for: meal, about: "Crisp skin and meat rolled in pancakes with spring onion and sweet bean sauce." }
  - { name: zhajiangmian, for: meal, about: "Thick wheat noodles with fried pork and soya paste and shredded raw vegetables." }
  - { name: mutton hotpot, for: meal, about: "Thin slices swished in a charcoal-fired copper pot and dipped in sesame sauce." }
  - { name: jiaozi, for: meal, about: "Boiled dumplings with black vinegar, often ordered by weight." }
  - { name: jianbing, for: snack, about: "A breakfast crêpe folded around egg, coriander and a sheet of cracker." }
  - { name: tanghulu, for: snack, diets: [vegetarian, vegan], about: "Sour hawthorn fruits on a stick in a shell of sugar, sold in cold weather." }
sights:
  - { name: Forbidden City, aka: [Palace Museum, Gugong], is: palace, area: Imperial City, at: [39.9123, 116.3910], fame: 5, minutes: 210, tags: [history, architecture, art], setting: mixed, price: 1, hours: "Tu-Su 08:30-17:00; Nov-Mar Tu-Su 08:30-16:30", best: morning, effort: moderate, book: required,
      why: "The walled home of 24 emperors", about: "A one-way route runs north through throne halls and living quarters, with clock and treasure galleries to the east.", tip: "Tickets go online seven days ahead at 8 pm and can sell out in minutes." }
  - { name: Temple of Heaven, aka: [Tiantan Park], is: temple, area: Tiantan, at: [39.8822, 116.4066], fame: 5, minutes: 135, tags: [architecture, history, local-life], setting: outdoor, price: 1, hours: "Tu-Su 08:00-17:00", best: morning,
      why: "A round blue hall for good harvests", about: "The emperors' altars stand in a cypress park full of card players and choirs.", tip: "Buy the combined ticket, since the park ticket leaves out the monuments." }
  - { name: Summer Palace, aka: [Yiheyuan], is: palace, area: Haidian, at: [39.9966, 116.2740], fame: 5, minutes: 200, tags: [history, nature, architecture], setting: outdoor, price: 1, hours: "Tu-Su 08:00-18:00; Nov-Mar Tu-Su 08:30-17:00", effort: moderate, kids: great,
      why: "Cixi's lake, hill and marble boat", about: "A painted corridor 728 metres long follows the shore, and boats cross the lake in the warmer months." }
  - { name: Tiananmen Square, is: square, area: Imperial City, at: [39.9032, 116.3915], fame: 4, minutes: 75, tags: [history, architecture], setting: outdoor, price: 0, hours: "07:00-17:00", book: required,
      why: "Mao's portrait over a vast parade ground", about: "The People's Republic was proclaimed here in 1949; nothing marks the protests crushed in 1989.", tip: "Reserve at least a day ahead and allow for slow security checks." }
  - { name: Lama Temple, aka: [Yonghe Temple], is: temple, area: Yonghegong, at: [39.9445, 116.4110], fame: 4, minutes: 80, tags: [religion, architecture], setting: mixed, price: 1, hours: "Tu-Su 09:00-16:30", book: advised,
      why: "An 18-metre sandalwood Buddha", about: "A prince's mansion that became a Tibetan Buddhist monastery in 1744." }
  - { name: Jingshan Park, aka: [Coal Hill], is: viewpoint, area: Imperial City, at: [39.9225, 116.3904], fame: 4, minutes: 50, tags: [views, history], setting: outdoor, price: 1, hours: "06:30-20:00", best: sunset, effort: moderate, daylight: true,
      why: "All the yellow roofs at once", about: "A hill made of earth from the moat, opposite the palace's north gate." }
  - { name: Houhai, aka: [Back Lakes], is: quarter, area: Gulou, at: [39.9377, 116.3870], fame: 4, minutes: 75, tags: [nightlife, local-life, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Willows and bar lights on the water", about: "Lakeside lanes meet at Silver Ingot Bridge and grow quieter as you walk west." }
  - { name: Drum and Bell Towers, aka: [Drum Tower and Bell Tower of Beijing], is: landmark, area: Gulou, at: [39.9393, 116.3897], fame: 4, minutes: 60, tags: [history, views, music], setting: mixed, price: 1, hours: "Tu-Su 09:30-16:30", effort: moderate, kids: great,
      why: "The old city's timekeepers", about: "Very steep stairs lead to short drumming displays and a view over courtyard roofs." }
  - { name: Nanluoguxiang and its hutongs, aka: [Nanluoguxiang], is: quarter, area: Gulou, at: [39.9355, 116.3968], fame: 4, minutes: 70, tags: [local-life, shopping, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A street plan from Kublai Khan's day", about: "The main lane is all snacks, but side alleys such as Mao'er Hutong are still homes." }
  - { name: Beihai Park, is: park, area: Imperial City, at: [39.9225, 116.3835], fame: 4, minutes: 100, tags: [nature, history], setting: outdoor, price: 1, hours: "06:30-20:00", kids: great,
      why: "A white stupa on an island", about: "An imperial garden with pedal boats and a glazed Nine Dragon Wall; its inner courts shut on Mondays." }
  - { name: 798 Art District, aka: [798 Art Zone], is: gallery, area: Dashanzi, at: [39.9835, 116.4890], fame: 4, minutes: 150, tags: [art, architecture, shopping], setting: mixed, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "Galleries in East German factories", about: "Saw-tooth workshops with faded Maoist slogans now hold UCCA and scores of dealers." }
  - { name: National Museum of China, is: museum, area: Imperial City, at: [39.9038, 116.3952], fame: 4, minutes: 165, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", book: required,
      why: "Shang bronzes and a jade burial suit", about: "The Ancient China galleries in the basement cover every dynasty in order." }
  - { name: Qianmen Street and Dashilan, aka: [Dashilan], is: quarter, area: Qianmen, at: [39.8948, 116.3915], fame: 3, minutes: 75, tags: [shopping, history, food], setting: outdoor, price: 0, hours: "09:30-22:00",
      why: "Old firms for tea, silk and slippers", about: "A rebuilt avenue leads to narrower streets of Qing-era shops and the studios of Yangmeizhu lane." }
  - { name: Confucius Temple and Imperial College, aka: [Beijing Temple of Confucius, Guozijian], is: temple, area: Yonghegong, at: [39.9447, 116.4083], fame: 3, minutes: 70, tags: [history, religion], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "Exam results carved in stone", about: "Steles list some 50,000 successful scholars beside the moated hall where emperors lectured." }
  - { name: "Prince Gong's Mansion", aka: [Gongwangfu], is: palace, area: Gulou, at: [39.9345, 116.3805], fame: 3, minutes: 95, tags: [history, architecture], setting: mixed, price: 1, hours: "Tu-Su 08:30-17:00", book: required,
      why: "A corrupt minister's rock gardens", about: "The best-kept noble residence in the city was built for Heshen in the 1770s." }
  - { name: Old Summer Palace, aka: [Yuanmingyuan], is: ruins, area: Haidian, at: [40.0000, 116.3040], fame: 3, minutes: 140, tags: [history, nature], setting: outdoor, price: 1, hours: "07:00-17:00", effort: moderate,
      why: "Baroque fountains wrecked in 1860", about: "British and French troops burned these gardens, whose marble fragments lie beyond lotus lakes." }
  - { name: "Bird's Nest and Water Cube", aka: [Beijing National Stadium], is: stadium, area: Olympic Green, at: [39.9915, 116.3875], fame: 3, minutes: 65, tags: [architecture, sport], setting: outdoor, price: 0, hours: "06:30-21:30", best: evening,
      why: "Olympic arenas lit red and blue", about: "The woven steel stadium and the bubble-walled pool face each other across a promenade." }
  - { name: Panjiayuan Market, aka: [Dirt Market], is: market, area: Panjiayuan, at: [39.8740, 116.4520], fame: 3, minutes: 100, tags: [shopping, local-life], setting: mixed, price: 0, hours: "09:00-17:30", best: morning,
      why: "Beads, scrolls and cheerful fakes", about: "Thousands of curio dealers spread their wares here, in greatest number at weekends." }
  - { name: Wangfujing Street, is: shop, area: Wangfujing, at: [39.9110, 116.4052], fame: 3, minutes: 60, tags: [shopping], setting: mixed, price: 0, hours: "10:00-22:00", best: evening,
      why: "The capital's main shopping parade", about: "A broad pedestrian street that runs north to the floodlit St Joseph's Church." }
  - { name: Lao She Teahouse, is: show, area: Qianmen, at: [39.8985, 116.3870], fame: 2, minutes: 90, tags: [music, history], setting: indoor, price: 3, hours: "19:40-21:20", best: evening, book: advised,
      why: "Opera extracts over jasmine tea", about: "A variety bill of arias, conjuring and face-changing, watched from square tables." }
  - { name: Sanlitun, aka: [Taikoo Li], is: nightlife, area: Chaoyang, at: [39.9340, 116.4485], fame: 3, minutes: 90, tags: [nightlife, shopping], setting: mixed, price: 0, hours: "10:00-24:00", best: evening, kids: dull,
      why: "Where young Beijing dresses up", about: "Open-air blocks of flagship shops with cocktail bars in the streets around." }
  - { name: Beijing Zoo, is: zoo, area: Xicheng, at: [39.9375, 116.3335], fame: 3, minutes: 120, tags: [animals], setting: outdoor, price: 1, hours: "07:30-17:00", best: morning, kids: great,
      why: "Pandas at their breakfast", about: "The panda houses are near the south gate; many other enclosures are dated." }
  - { name: Capital Museum, is: museum, area: Xicheng, at: [39.9052, 116.3358], fame: 2, minutes: 110, tags: [history, art], setting: indoor, price: 0, hours: "We-Su 09:00-17:00",
      why: "Beijing's own history, with elbow room", about: "Porcelain, Buddhist figures and city life in a hall pierced by a leaning bronze cylinder." }
  - { name: National Art Museum of China, aka: [NAMOC], is: gallery, area: Wangfujing, at: [39.9237, 116.4028], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", book: required, kids: dull,
      why: "Modern ink painting and calligraphy", about: "Rotating shows draw on the state's holdings of Qi Baishi and his successors." }
  - { name: National Centre for the Performing Arts, aka: [The Egg], is: landmark, area: Imperial City, at: [39.9033, 116.3836], fame: 2, minutes: 50, tags: [architecture, music], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "A titanium dome entered under water", about: "Day tickets admit you to the foyers of Paul Andreu's opera house." }
  - { name: Zhongshan Park, is: park, area: Imperial City, at: [39.9095, 116.3880], fame: 2, minutes: 45, tags: [nature, history], setting: outdoor, price: 1, hours: "06:30-19:00", book: advised,
      why: "Old cypresses beside the palace moat", about: "The Altar of Earth and Grain is spread with soil in five colours." }
  - { name: Fragrant Hills, aka: [Xiangshan Park], is: hike, area: Western Hills, at: [39.9905, 116.1895], fame: 2, minutes: 180, tags: [nature, views], setting: outdoor, price: 1, hours: "06:30-18:00", effort: hard,
      why: "Red leaves and a long stair", about: "A former hunting park with a chairlift to its peak, mobbed in late October." }
  - { name: China National Botanical Garden, aka: [Beijing Botanical Garden], is: garden, area: Western Hills, at: [39.9945, 116.2080], fame: 2, minutes: 130, tags: [nature, religion], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "Peach blossom and a sleeping Buddha", about: "Glasshouses and peony beds lead up to a Tang temple and a valley of dawn redwoods." }
  - { name: White Cloud Temple, aka: [Baiyun Guan], is: temple, area: Xicheng, at: [39.8985, 116.3380], fame: 2, minutes: 55, tags: [religion], setting: mixed, price: 1, hours: "08:30-16:00",
      why: "Taoist monks in topknots", about: "Visitors rub a stone monkey and throw coins at a bell in the seat of the Quanzhen order." }
  - { name: White Stupa Temple, aka: [Miaoying Temple, Baitasi], is: temple, area: Xicheng, at: [39.9235, 116.3570], fame: 2, minutes: 45, tags: [religion, architecture], setting: mixed, price: 1, hours: "Tu-Su 09:00-16:30",
      why: "A Nepali architect's work of 1279", about: "The 51-metre dagoba looms over lanes with rooftop cafés." }
  - { name: Niujie Mosque, aka: [Ox Street Mosque], is: mosque, area: Qianmen, at: [39.8845, 116.3580], fame: 2, minutes: 45, tags: [religion, food], setting: mixed, price: 0, hours: "Sa-Th 09:00-16:00",
      why: "Arabic script under Chinese eaves", about: "The city's oldest mosque stands on a street of Hui butchers and cake shops; the prayer hall is for Muslims only." }
  - { name: Fayuan Temple, is: temple, area: Qianmen, at: [39.8838, 116.3637], fame: 1, minutes: 40, tags: [religion, nature], setting: mixed, price: 0, hours: "Tu-Su 08:30-16:00",
      why: "Lilacs, cats and student monks", about: "A working Buddhist college on a site founded in 645." }
  - { name: Liulichang, is: shop, area: Qianmen, at: [39.8945, 116.3785], fame: 2, minutes: 45, tags: [shopping, art], setting: mixed, price: 0, hours: "09:30-17:30",
      why: "Have your name cut on a seal", about: "Scholars have bought brushes, inkstones and old books on this street since Qing times." }
  - { name: Hongqiao Pearl Market, aka: [Hongqiao Market], is: shop, area: Tiantan, at: [39.8850, 116.4143], fame: 2, minutes: 60, tags: [shopping], setting: indoor, price: 0, hours: "10:00-19:00",
      why: "Hard bargaining on five floors", about: "Gadgets and scarves below and freshwater pearls above, by the Temple of Heaven's east gate." }
  - { name: China Science and Technology Museum, is: museum, area: Olympic Green, at: [40.0045, 116.3920], fame: 2, minutes: 160, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00", kids: great, book: required,
      why: "From water clocks to space stations", about: "Working models of Chinese inventions, with a separate hall for the under-nines." }
  - { name: Dongyue Temple, aka: [Beijing Dongyue Temple], is: temple, area: Chaoyang, at: [39.9235, 116.4378], fame: 2, minutes: 45, tags: [religion, art], setting: mixed, price: 1, hours: "Tu-Su 08:30-16:30",
      why: "The 76 departments of the afterlife", about: "Painted clay officials and demons staff a Taoist civil service, one cubicle each." }
  - { name: Ditan Park, aka: [Temple of Earth], is: park, area: Yonghegong, at: [39.9505, 116.4098], fame: 2, minutes: 50, tags: [local-life, history], setting: outdoor, price: 1, hours: "06:00-20:30", best: morning,
      why: "Water calligraphers and ginkgo walks", about: "The square counterpart to the Temple of Heaven is now a neighbourhood park." }
  - { name: Ming City Wall Ruins Park, is: park, area: Wangfujing, at: [39.8998, 116.4220], fame: 1, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The last long piece of the city wall", about: "A kilometre and a half of battered brick runs to a corner tower with 144 arrow holes." }
eateries:
  - { name: Siji Minfu by the Forbidden City, area: Imperial City, at: [39.9133, 116.3965], cuisine: [pekingese], price: 2, serves: [lunch, dinner], hours: "10:30-22:00", why: "Roast duck beside the moat", tip: "Take a queue number early; waits of two hours are common." }
  - { name: Siji Minfu Dengshikou, area: Wangfujing, at: [39.9172, 116.4025], cuisine: [pekingese], price: 2, serves: [lunch, dinner], hours: "10:30-22:00", why: "Half a duck and bean-paste noodles" }
  - { name: Quanjude Qianmen, area: Qianmen, at: [39.8960, 116.3922], cuisine: [pekingese], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,16:30-20:30", why: "The hung-oven duck house of 1864" }
  - { name: Bianyifang Xianyukou, area: Qianmen, at: [39.8950, 116.3940], cuisine: [pekingese], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-20:30", why: "Juicier duck from a closed oven" }
  - { name: Duyichu, area: Qianmen, at: [39.8953, 116.3921], cuisine: [dumplings], price: 2, serves: [lunch, dinner], hours: "10:00-20:30", why: "Frilled shaomai since 1738" }
  - { name: Gongdelin, area: Qianmen, at: [39.8993, 116.4040], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-14:00,17:00-20:00", why: "Buddhist mock meats, old style" }
  - { name: Donglaishun Wangfujing, area: Wangfujing, at: [39.9128, 116.4056], cuisine: [hotpot], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-21:00", why: "Paper-thin mutton in a copper pot" }
  - { name: TRB Hutong, area: Wangfujing, at: [39.9262, 116.3985], cuisine: [french], price: 4, serves: [lunch, dinner], hours: "We-Su 11:30-14:30,17:30-22:00", book: required, kids: dull, why: "French menus in a temple compound" }
  - { name: Kaorouji, area: Gulou, at: [39.9376, 116.3877], cuisine: [pekingese, grill], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-14:00,17:00-21:00", why: "Griddled lamb on the lake shore" }
  - { name: Yaoji Chaogan, area: Gulou, at: [39.9398, 116.3908], cuisine: [pekingese], price: 1, serves: [breakfast, lunch, dinner], hours: "06:30-21:00", why: "Pork buns and liver stew" }
  - { name: Huguosi Snacks, area: Gulou, at: [39.9340, 116.3685], cuisine: [pekingese], price: 1, serves: [breakfast, lunch, snack], diets: [halal], hours: "06:00-20:00", why: "Pea cakes and sour mung-bean milk" }
  - { name: "King's Joy", area: Yonghegong, at: [39.9470, 116.4095], cuisine: [chinese], price: 4, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-14:00,17:30-21:30", book: required, kids: dull, why: "Vegetable banquets with a harpist" }
  - { name: Huda, area: Yonghegong, at: [39.9397, 116.4150], cuisine: [sichuan], price: 2, serves: [lunch, dinner], hours: "11:30-02:00", why: "Numbing crayfish on Ghost Street" }
  - { name: Huajia Yiyuan, area: Yonghegong, at: [39.9400, 116.4160], cuisine: [pekingese], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", kids: great, why: "Family dishes in a roofed courtyard" }
  - { name: Jin Ding Xuan Ditan, area: Yonghegong, at: [39.9490, 116.4105], cuisine: [dim-sum], price: 1, serves: [breakfast, lunch, dinner], hours: "07:00-24:00", kids: great, why: "Floors of dim sum under lanterns" }
  - { name: Nanmen Shuanrou Tiantan, area: Tiantan, at: [39.8735, 116.4110], cuisine: [hotpot], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-22:00", why: "Hand-cut lamb by the south gate" }
  - { name: Jubaoyuan, area: Qianmen, at: [39.8857, 116.3570], cuisine: [hotpot], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-21:30", why: "Ox Street hotpot and sesame buns" }
  - { name: Shaguoju, area: Xicheng, at: [39.9188, 116.3675], cuisine: [pekingese], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-21:00", why: "Pork and pickled cabbage casseroles" }
  - { name: Baoyuan Dumplings, area: Chaoyang, at: [39.9455, 116.4630], cuisine: [dumplings], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", kids: great, why: "Purple, green and orange jiaozi" }
  - { name: Tingliguan, area: Haidian, at: [39.9972, 116.2645], cuisine: [imperial], price: 3, serves: [lunch], hours: "11:00-14:30", book: advised, why: "Court dishes in the Summer Palace", tip: "It is inside the grounds, so you need a Summer Palace ticket." }
dayTrips:
  - { name: Mutianyu, at: [40.4310, 116.5640], by: bus, minutes: 100, around: taxi,
      how: "Book a direct tourist coach or a driver; a shuttle links the car park to the lifts.", about: "A restored length of the Great Wall on forested ridges, less crowded than Badaling.",
      sights: [
        { name: Great Wall at Mutianyu, aka: [Great Wall of China, Mutianyu Great Wall], is: landmark, at: [40.4319, 116.5640], fame: 5, minutes: 225, tags: [history, views, adventure], setting: outdoor, price: 3, hours: "08:00-17:00", best: morning, effort: moderate, kids: great, book: advised,
          why: "Twenty watchtowers and a toboggan", about: "Ming battlements climb and dip for about three kilometres.", tip: "The cable car and the chairlift with toboggan are separate firms with separate tickets." },
        { name: Hongluo Temple, is: temple, at: [40.3750, 116.6190], fame: 2, minutes: 75, tags: [religion, nature], setting: outdoor, price: 1, hours: "08:00-16:30",
          why: "Ancient ginkgos and a bamboo grove", about: "A hillside monastery on the road back to Huairou, with 500 stone disciples among the pines." } ] }
  - { name: Badaling and the Ming Tombs, at: [40.3000, 116.1300], by: car, minutes: 80, around: car,
      how: "Hire a driver to join the two; for the wall alone, fast trains run from Qinghe station.", about: "The most visited part of the wall and the valley where 13 emperors are buried.",
      sights: [
        { name: Great Wall at Badaling, aka: [Badaling], is: landmark, at: [40.3550, 116.0070], fame: 4, minutes: 150, tags: [history, views], setting: outdoor, price: 1, hours: "07:30-16:00", best: morning, effort: moderate, book: required,
          why: "The stretch shown to presidents", about: "Broad ramparts with handrails guard the main pass, and the south side is much the quieter." },
        { name: Sacred Way, aka: [Spirit Way], is: landmark, at: [40.2480, 116.2160], fame: 3, minutes: 45, tags: [history, art], setting: outdoor, price: 1, hours: "08:30-16:30",
          why: "Stone camels and elephants in pairs", about: "A willow-lined funeral avenue leading towards the tombs." },
        { name: Dingling, aka: [Ding Mausoleum], is: landmark, at: [40.2945, 116.2175], fame: 3, minutes: 70, tags: [history], setting: mixed, price: 1, hours: "08:30-16:30", effort: moderate,
          why: "Descend into an emperor's vault", about: "The Wanli Emperor's is the only one of the tombs to have been excavated." } ] }
  - { name: Tianjin, at: [39.1250, 117.1950], by: train, minutes: 95, around: taxi,
      how: "Intercity trains from Beijing South take about 35 minutes; your passport is the ticket.", about: "A river port that nine foreign powers once divided into concessions.",
      sights: [
        { name: Five Great Avenues, aka: [Wudadao], is: quarter, at: [39.1095, 117.1965], fame: 3, minutes: 100, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Villas of the British concession", about: "Retired warlords and bankers built these streets of Tudor and Spanish houses around Minyuan stadium." },
        { name: Ancient Culture Street, aka: [Guwenhua Jie], is: market, at: [39.1420, 117.1860], fame: 3, minutes: 70, tags: [shopping, food], setting: outdoor, price: 0, hours: "09:00-17:30",
          why: "Clay figures and fried dough twists", about: "Rebuilt Qing shopfronts flank a 14th-century temple to the sea goddess." },
        { name: Italian Style Town, is: quarter, at: [39.1345, 117.1935], fame: 2, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "Italy's only foothold in China", about: "Turreted mansions surround Marco Polo Square, a short walk from the station." } ] }
