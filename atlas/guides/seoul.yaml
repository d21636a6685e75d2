name: Seoul
aka: [Séoul, Seúl]
depth: full
country: KR
region: asia
timeZone: Asia/Seoul
at: [37.5650, 126.9840]
categories: [city]
tagline: Palaces, granite peaks and late nights
expect: >-
  Seoul has five palaces and a mountain wall north of the Han river, and office towers and malls to the south.
  Cafés open late in the morning and barbecue goes on long into the night. The city is very large and the prettier quarters are steep.
  Museums tend to shut on Mondays and Gyeongbokgung on Tuesdays, and much closes for Lunar New Year and Chuseok. Winter is bitter and July is very wet.
highlights:
  - The changing of the guard at Gyeongbokgung
  - Tiled roofs and courtyards in Bukchon
  - Mung-bean pancakes at Gwangjang Market
  - Dusk from the old city wall
  - A look into North Korea from the DMZ
bestMonths: [4, 5, 9, 10]
nights: [4, 6]
climate:
  highC: [2, 5, 11, 18, 24, 28, 29, 30, 26, 20, 12, 4]
  lowC: [-6, -3, 2, 8, 14, 19, 22, 23, 18, 11, 4, -3]
  rainDays: [4, 4, 5, 7, 7, 8, 14, 12, 7, 5, 7, 5]
transport:
  mode: metro
  kmh: 27
  accessMinutes: 14
  advice: >-
    Buy a T-money card at a convenience store, load it with cash and tap both on and off the subway and buses.
    Stations are large, so note the exit number. Naver Map and KakaoMap give the most dependable walking routes. Trains stop around midnight, when taxis become scarce.
  links:
    - [Namsan, Myeongdong, cable-car, 30]
    - [Namsan, City Hall, cable-car, 40]
    - [Namsan, Insadong, bus, 40]
    - [Namsan, Gwanghwamun, bus, 45]
    - [Namsan, Bukchon, bus, 45]
    - [Namsan, Dongdaemun, bus, 35]
    - [Namsan, Itaewon, bus, 35]
    - [Namsan, Yongsan, bus, 40]
    - [Buam-dong, Gwanghwamun, bus, 25]
    - [Buam-dong, Bukchon, bus, 35]
    - [Buam-dong, Myeongdong, bus, 35]
    - [Bukhansan, Myeongdong, bus, 65]
    - [Bukhansan, Gwanghwamun, bus, 50]
areas:
  - { name: Myeongdong, at: [37.5630, 126.9850], stay: true, about: "Hotels and cosmetics shops midway between the palaces and Namsan." }
  - { name: Gwanghwamun, aka: [Jongno], at: [37.5765, 126.9755], stay: true, about: "The ceremonial avenue and the main palace behind it." }
  - { name: Insadong, at: [37.5730, 126.9875], stay: true, about: "Craft shops and teahouses in alleys off one walking street." }
  - { name: Bukchon, aka: [Samcheong-dong], at: [37.5810, 126.9870], stay: true, about: "The hill of courtyard houses between two palaces." }
  - { name: City Hall, aka: [Jeong-dong], at: [37.5640, 126.9750], about: "The former legation quarter, running down to Seoul Station." }
  - { name: Dongdaemun, at: [37.5690, 127.0080], stay: true, about: "Textile and food markets around the east gate." }
  - { name: Hongdae, aka: [Mapo], at: [37.5560, 126.9200], stay: true, about: "The student district, on the airport railway and noisy until dawn." }
  - { name: Gangnam, at: [37.5130, 127.0450], stay: true, about: "A grid of offices, clinics and boutiques built on farmland since the 1970s." }
  - { name: Namsan, at: [37.5512, 126.9882], about: "The wooded hill in the middle of the city." }
  - { name: Itaewon, aka: [Hannam], at: [37.5355, 126.9950], about: "Foreign restaurants and galleries on Namsan's southern slope." }
  - { name: Yongsan, at: [37.5300, 126.9780], about: "Two huge museums either side of a former American garrison." }
  - { name: Seodaemun, at: [37.5740, 126.9590], about: "The valley outside the west wall, under the rocks of Inwangsan." }
  - { name: Seongbuk, aka: [Daehangno], at: [37.5890, 127.0010], about: "Small theatres and hillside villages along the north-east wall." }
  - { name: Buam-dong, at: [37.5960, 126.9620], about: "A quiet mountain neighbourhood with no subway." }
  - { name: Yeouido, at: [37.5230, 126.9310], about: "The river island of parliament and the stock exchange." }
  - { name: Banpo, at: [37.5090, 126.9990], about: "Riverside apartments around the express bus terminal." }
  - { name: Jamsil, at: [37.5130, 127.1050], about: "The 1988 Olympic district, now dominated by Lotte's tower." }
  - { name: Seongsu, at: [37.5435, 127.0480], about: "Brick shoe factories taken over by cafés and fashion labels." }
  - { name: Bukhansan, at: [37.6480, 126.9460], about: "The north-west edge of the city, where the national park begins." }
hubs:
  - { name: Incheon International Airport, is: airport, code: ICN, at: [37.4475, 126.4525], by: train, minutes: 80, how: "Take the AREX to Seoul Station and line 4 onwards, or a limousine bus if you have heavy bags." }
  - { name: Gimpo International Airport, is: airport, code: GMP, at: [37.5620, 126.8015], by: metro, minutes: 50, how: "The all-stop AREX and subway lines 5 and 9 run into town." }
  - { name: Seoul Station, is: station, at: [37.5547, 126.9707], by: metro, minutes: 15, how: "KTX trains arrive two stops from Myeongdong on line 4." }
dishes:
  - { name: samgyeopsal, for: meal, about: "Pork belly grilled at the table and wrapped in lettuce with garlic and bean paste." }
  - { name: bibimbap, for: meal, about: "Rice under seasoned vegetables, egg and often beef, stirred with chilli paste." }
  - { name: naengmyeon, for: meal, about: "Buckwheat noodles in ice-cold beef broth, sharpened with vinegar and mustard." }
  - { name: samgyetang, for: meal, about: "A young chicken stuffed with rice and ginseng, eaten boiling on the hottest days." }
  - { name: tteokbokki, for: snack, about: "Chewy rice cakes simmered with fishcake in sweet red sauce." }
  - { name: hotteok, for: snack, diets: [vegetarian], about: "A fried winter pancake filled with molten brown sugar and seeds." }
  - { name: makgeolli, for: drink, about: "Cloudy, faintly fizzy rice wine poured from a kettle into bowls." }
sights:
  - { name: Gyeongbokgung Palace, aka: [Gyeongbokgung], is: palace, area: Gwanghwamun, at: [37.5768, 126.9769], fame: 5, minutes: 120, tags: [history, architecture], setting: outdoor, price: 1, hours: "We-Mo 09:00-18:00; Nov-Feb We-Mo 09:00-17:00", best: morning, kids: great,
      why: "The chief palace of the Joseon kings", about: "Founded in 1395 and twice rebuilt, with a throne hall and a banqueting pavilion on a pond.", tip: "The guard changes at 10 and 2, and anyone in hired hanbok gets in free." }
  - { name: Bukchon Hanok Village, is: quarter, area: Bukchon, at: [37.5826, 126.9836], fame: 5, minutes: 70, tags: [architecture, history, views], setting: outdoor, price: 0, hours: "Mo-Sa 10:00-17:00", effort: moderate,
      why: "Steep lanes of tile-roofed homes", about: "Hundreds of courtyard houses, mostly from the 1930s and still inhabited.", tip: "Sightseers in the main lanes before 10 or after 5 can be fined." }
  - { name: N Seoul Tower, aka: [Namsan Tower, Namsan Seoul Tower], is: viewpoint, area: Namsan, at: [37.5512, 126.9882], fame: 5, minutes: 90, tags: [views], setting: mixed, price: 2, hours: "10:30-22:30", best: sunset, kids: great, effort: moderate,
      why: "The whole basin from its centre", about: "A broadcasting mast on Namsan, above free terraces hung with padlocks.", tip: "Bus 01A or 01B avoids the cable-car queue." }
  - { name: Changdeokgung Palace, aka: [Changdeokgung, Secret Garden, Huwon], is: palace, area: Bukchon, at: [37.5780, 126.9900], fame: 5, minutes: 150, tags: [history, architecture, nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-17:30", effort: moderate, book: advised,
      why: "Royal halls and the Secret Garden", about: "The best-preserved palace follows the lie of the hill, with ponds and pavilions in woodland behind.", tip: "The garden needs a separate timed ticket, which sells out in spring and autumn." }
  - { name: Gwangjang Market, is: market, area: Dongdaemun, at: [37.5701, 126.9996], fame: 4, minutes: 75, tags: [food, local-life], setting: indoor, price: 0, hours: "09:00-22:00",
      why: "Pancakes and noodles at shared benches", about: "A cloth market of 1905 whose aisles are filled with cooks grinding mung beans and cutting dough." }
  - { name: National Museum of Korea, is: museum, area: Yongsan, at: [37.5239, 126.9803], fame: 4, minutes: 150, tags: [history, art], setting: indoor, price: 0, hours: "10:00-17:30; We,Sa 10:00-21:00; Jan 1 off",
      why: "Silla gold and two pensive bronzes", about: "The national collection of crowns, celadon and Buddhist sculpture, with a ten-storey pagoda in its hall." }
  - { name: Myeongdong night stalls, aka: [Myeong-dong], is: market, area: Myeongdong, at: [37.5632, 126.9848], fame: 4, minutes: 75, tags: [food, shopping], setting: outdoor, price: 0, hours: "17:00-23:00", best: evening, kids: great,
      why: "Skewers and face masks", about: "Snack carts line the shopping streets from late afternoon." }
  - { name: Insadong-gil, aka: [Insa-dong, Ssamziegil], is: quarter, area: Insadong, at: [37.5742, 126.9849], fame: 4, minutes: 75, tags: [shopping, art], setting: mixed, price: 0, hours: "10:30-20:30",
      why: "Brushes, paper and pottery", about: "The old calligraphers' street, with a spiral arcade of craft stalls halfway along." }
  - { name: Hongdae streets, is: nightlife, area: Hongdae, at: [37.5550, 126.9235], fame: 4, minutes: 100, tags: [nightlife, music, shopping], setting: outdoor, price: 0, hours: "16:00-02:00", best: evening,
      why: "Buskers and dance crews", about: "Students perform outdoors between photo booths, singing rooms and basement clubs." }
  - { name: Cheonggyecheon, aka: [Cheonggye Plaza], is: park, area: Gwanghwamun, at: [37.5691, 126.9786], fame: 4, minutes: 45, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: false, kids: great,
      why: "A stream where a flyover stood", about: "Uncovered in 2005, it runs east below street level with stepping stones and herons." }
  - { name: War Memorial of Korea, is: museum, area: Yongsan, at: [37.5365, 126.9771], fame: 4, minutes: 135, tags: [history], setting: mixed, price: 0, hours: "Tu-Su 09:30-18:00",
      why: "The Korean War, room by room", about: "A vast military museum with a turtle ship inside and a B-52 on the lawn." }
  - { name: Dongdaemun Design Plaza, aka: [DDP], is: landmark, area: Dongdaemun, at: [37.5668, 127.0095], fame: 4, minutes: 60, tags: [architecture, art], setting: mixed, price: 0, hours: "10:00-20:00",
      why: "Zaha Hadid's silver curves", about: "Some 45,000 aluminium panels wrap exhibition halls on the site of a baseball ground." }
  - { name: Seoul Sky, aka: [Lotte World Tower], is: viewpoint, area: Jamsil, at: [37.5126, 127.1025], fame: 4, minutes: 80, tags: [views], setting: indoor, price: 2, hours: "10:30-22:00", best: sunset, kids: great,
      why: "The top of a 555-metre tower", about: "Glass floors and small open terraces at the summit of Korea's tallest building." }
  - { name: Deoksugung Palace, aka: [Deoksugung], is: palace, area: City Hall, at: [37.5651, 126.9766], fame: 3, minutes: 70, tags: [history, architecture], setting: outdoor, price: 1, hours: "Tu-Su 09:00-21:00",
      why: "A small palace that stays open late", about: "Painted halls stand beside a neoclassical mansion built for Emperor Gojong." }
  - { name: Namdaemun Market, is: market, area: Myeongdong, at: [37.5592, 126.9776], fame: 3, minutes: 75, tags: [shopping, food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:00-17:00", best: morning,
      why: "Spectacles, ginseng and saucepans", about: "The largest traditional market spreads out from the restored south gate, with a whole alley for braised hairtail." }
  - { name: Jogyesa Temple, aka: [Jogyesa], is: temple, area: Insadong, at: [37.5739, 126.9819], fame: 3, minutes: 30, tags: [religion], setting: mixed, price: 0, hours: "06:00-21:00",
      why: "Chanting before three gold Buddhas", about: "The head temple of Korean Zen, roofed with paper lanterns for weeks each spring." }
  - { name: Ikseon-dong, is: quarter, area: Insadong, at: [37.5740, 126.9898], fame: 3, minutes: 55, tags: [food, shopping, architecture], setting: outdoor, price: 0, hours: "11:00-22:00",
      why: "Cafés squeezed into 1920s hanok", about: "A few very narrow alleys of bakeries and bars, with a barbecue lane at one corner." }
  - { name: Jongmyo Shrine, aka: [Jongmyo], is: temple, area: Insadong, at: [37.5720, 126.9945], fame: 3, minutes: 70, tags: [history, religion, architecture], setting: outdoor, price: 1, hours: "Mo,We-Fr 09:50-11:10,11:50-13:10,13:50-15:10,15:50-17:10; Sa,Su 09:00-17:30", kids: dull,
      why: "A long, bare hall for royal spirits", about: "The Confucian shrine that holds the tablets of the Joseon kings and queens.", tip: "On weekdays entry is by tour only, in English at 10, 12, 2 and 4." }
  - { name: Leeum Museum of Art, aka: [Leeum], is: gallery, area: Itaewon, at: [37.5384, 126.9991], fame: 3, minutes: 105, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1 off", book: advised,
      why: "Samsung's celadon and modern art", about: "Three buildings by Botta, Nouvel and Koolhaas share one lobby." }
  - { name: Starfield Library, aka: [COEX Mall], is: landmark, area: Gangnam, at: [37.5101, 127.0600], fame: 3, minutes: 45, tags: [architecture, shopping], setting: indoor, price: 0, hours: "10:30-22:00",
      why: "Bookshelves 13 metres high", about: "An open reading room in the atrium of a huge underground mall." }
  - { name: Bongeunsa Temple, aka: [Bongeunsa], is: temple, area: Gangnam, at: [37.5147, 127.0575], fame: 3, minutes: 50, tags: [religion, views], setting: outdoor, price: 0, hours: "05:00-22:00",
      why: "A stone Buddha facing the towers", about: "A wooded monastery founded in 794 that Gangnam has grown up around." }
  - { name: Naksan Park and the city wall, aka: [Naksan], is: viewpoint, area: Seongbuk, at: [37.5806, 127.0075], fame: 3, minutes: 80, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The gentlest stretch of the ramparts", about: "A floodlit path follows the wall past Ihwa village and down to the east gate." }
  - { name: Banpo Bridge Rainbow Fountain, aka: [Banpo Bridge], is: show, area: Banpo, at: [37.5110, 126.9965], fame: 3, minutes: 50, tags: [views, local-life], setting: outdoor, price: 0, hours: "Apr-Oct 19:30-21:20", best: evening, kids: great,
      why: "Coloured jets arching off a bridge", about: "Picnickers on the south bank watch 20-minute displays every half-hour, unless it rains." }
  - { name: Lotte World, is: theme-park, area: Jamsil, at: [37.5111, 127.0982], fame: 3, minutes: 330, tags: [adventure], setting: mixed, price: 3, hours: "10:00-21:00", kids: great,
      why: "A funfair that ignores the weather", about: "Rides circle an ice rink under a glass roof, with bigger ones on an island outside." }
  - { name: Seodaemun Prison History Hall, aka: [Seodaemun Prison], is: museum, area: Seodaemun, at: [37.5744, 126.9562], fame: 3, minutes: 90, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 09:30-18:00; Nov-Feb Tu-Su 09:30-17:00; Jan 1 off", kids: dull,
      why: "Cells of the independence movement", about: "The red-brick jail of the Japanese occupation, with frank displays on torture." }
  - { name: MMCA Seoul, aka: [National Museum of Modern and Contemporary Art Seoul], is: gallery, area: Gwanghwamun, at: [37.5788, 126.9802], fame: 3, minutes: 95, tags: [art], setting: indoor, price: 1, hours: "10:00-18:00; We,Sa 10:00-21:00; Jan 1 off",
      why: "New Korean art, open on Mondays", about: "Low galleries and courtyards on the site of the military intelligence headquarters." }
  - { name: National Folk Museum, aka: [National Folk Museum of Korea], is: museum, area: Gwanghwamun, at: [37.5816, 126.9790], fame: 3, minutes: 70, tags: [history, local-life], setting: mixed, price: 0, hours: "09:00-17:00; Jan 1 off", kids: great,
      why: "Korean life from cradle to bier", about: "Farm tools, wedding clothes and a 1970s street, beneath a concrete pagoda." }
  - { name: Gwanghwamun Square, aka: [Gwanghwamun Plaza], is: square, area: Gwanghwamun, at: [37.5725, 126.9769], fame: 3, minutes: 30, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "King Sejong and Admiral Yi in bronze", about: "The approach to the palace gate, used for fountains in summer and rallies on Saturdays." }
  - { name: Yeouido Hangang Park, is: park, area: Yeouido, at: [37.5280, 126.9335], fame: 3, minutes: 80, tags: [local-life, views, sport], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Instant noodles on the riverbank", about: "Hire a mat or a bicycle and join the city at its favourite picnic ground." }
  - { name: Seongsu-dong, is: quarter, area: Seongsu, at: [37.5430, 127.0550], fame: 3, minutes: 90, tags: [shopping, food, local-life], setting: mixed, price: 0, hours: "11:00-21:00", best: afternoon,
      why: "Pop-up shops in old workshops", about: "Brands change weekly along Yeonmujang-gil, among surviving cobblers and garages." }
  - { name: Seoul Forest, is: park, area: Seongsu, at: [37.5444, 127.0400], fame: 3, minutes: 80, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Deer, ginkgos and big slides", about: "A former racecourse and waterworks planted as woodland in 2005." }
  - { name: Changgyeonggung Palace, aka: [Changgyeonggung], is: palace, area: Bukchon, at: [37.5788, 126.9963], fame: 3, minutes: 70, tags: [history, nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-21:00",
      why: "A pond and a 1909 glasshouse", about: "The dowager queens' residence is the least crowded of the large palaces." }
  - { name: Namsangol Hanok Village, is: museum, area: Myeongdong, at: [37.5592, 126.9944], fame: 3, minutes: 55, tags: [architecture, history], setting: outdoor, price: 0, hours: "Tu-Su 09:00-20:00", kids: great,
      why: "Old houses that you can look inside", about: "Five Joseon homes moved to a garden, with arrow-throwing and other games in the yards." }
  - { name: Nanta, aka: [Myeongdong Nanta Theatre], is: show, area: Myeongdong, at: [37.5635, 126.9837], fame: 3, minutes: 90, tags: [music], setting: indoor, price: 3, hours: "20:00-21:30", best: evening, kids: great, book: advised,
      why: "Four cooks drumming with knives", about: "A wordless kitchen comedy that has run since 1997." }
  - { name: Bukhansan National Park, aka: [Baegundae], is: hike, area: Bukhansan, at: [37.6552, 126.9495], fame: 3, minutes: 300, tags: [nature, views, adventure], setting: outdoor, price: 0, hours: "06:00-17:00", best: morning, effort: hard, kids: dull,
      why: "Bare granite 836 metres up", about: "The trail from the fortress entrance passes temples and ends with steel cables to the summit.", tip: "Take bus 704 from Gupabal station, and carry spikes in winter." }
  - { name: Seochon and Tongin Market, aka: [Tongin Market, Seochon], is: market, area: Gwanghwamun, at: [37.5808, 126.9700], fame: 3, minutes: 70, tags: [food, local-life], setting: mixed, price: 1, hours: "We-Su 11:00-15:00", kids: great,
      why: "Fill a lunch tray with brass coins", about: "Stalls in a neighbourhood arcade accept old-style tokens, amid lanes of bookshops and studios.", tip: "It also shuts on the third Sunday of the month." }
  - { name: National Palace Museum of Korea, is: museum, area: Gwanghwamun, at: [37.5766, 126.9750], fame: 2, minutes: 65, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:30; Jan 1 off",
      why: "What the empty palaces once held", about: "Seals, robes, a working water clock and the last emperor's motor cars." }
  - { name: Myeongdong Cathedral, is: church, area: Myeongdong, at: [37.5633, 126.9873], fame: 2, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 11:00-17:30",
      why: "A refuge for democracy protesters", about: "Brick Gothic of 1898 on a rise above the shops." }
  - { name: Inwangsan, is: hike, area: Seodaemun, at: [37.5770, 126.9630], fame: 2, minutes: 120, tags: [views, nature, history], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "Follow the wall up a rocky peak", about: "Steps lead in under an hour to a 338-metre summit directly above the palace." }
  - { name: Mangwon Market, is: market, area: Hongdae, at: [37.5560, 126.9062], fame: 2, minutes: 55, tags: [food, local-life], setting: indoor, price: 0, hours: "10:00-20:30",
      why: "Sweet fried chicken by the cup", about: "A covered street of greengrocers and snack counters, ten minutes from the river." }
  - { name: Gyeongui Line Forest Park, aka: [Yeonnam-dong], is: park, area: Hongdae, at: [37.5600, 126.9245], fame: 2, minutes: 50, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A railway turned into a long lawn", about: "A strip of grass and old track through the café streets of Yeonnam-dong." }
  - { name: Noryangjin Fish Market, aka: [Noryangjin Fisheries Wholesale Market], is: market, area: Yeouido, at: [37.5149, 126.9378], fame: 2, minutes: 70, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-22:00", best: morning,
      why: "King crab and live octopus", about: "Buy from the tanks, and a restaurant upstairs will cook it for a fee." }
  - { name: Han River cruise, is: boat, area: Yeouido, at: [37.5255, 126.9390], fame: 2, minutes: 80, tags: [views], setting: mixed, price: 2, hours: "20:00-21:30", best: evening, book: advised,
      why: "Lit bridges from the water", about: "Evening boats from the Yeouido dock run upstream to Banpo and back.", tip: "Bring your passport for the boarding form." }
  - { name: Euljiro alleys, is: nightlife, area: Myeongdong, at: [37.5668, 126.9915], fame: 2, minutes: 90, tags: [nightlife, local-life], setting: mixed, price: 1, hours: "Mo-Sa 17:00-24:00", best: evening, kids: no,
      why: "Beer among the print shops", about: "Draught lager and dried pollack at street level, with unmarked bars up the stairwells." }
  - { name: Itaewon bars, is: nightlife, area: Itaewon, at: [37.5348, 126.9935], fame: 2, minutes: 100, tags: [nightlife, music], setting: mixed, price: 2, hours: "18:00-02:00", best: evening, kids: no,
      why: "The most mixed crowd in town", about: "Pubs, dance clubs and the main gay scene, on slopes beside the old army base." }
  - { name: Seoul Museum of History, is: museum, area: Gwanghwamun, at: [37.5705, 126.9706], fame: 2, minutes: 80, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 09:00-18:00; Jan 1 off",
      why: "Walk above a model of every block", about: "How a walled town became a city of ten million, with the remains of Gyeonghuigung behind." }
  - { name: Museum of Korean Contemporary History, aka: [National Museum of Korean Contemporary History], is: museum, area: Gwanghwamun, at: [37.5740, 126.9782], fame: 2, minutes: 65, tags: [history, views], setting: indoor, price: 0, hours: "10:00-18:00; Jan 1 off",
      why: "From ruin to riches in one lifetime", about: "War, dictatorship and industry since 1894, under a roof terrace that faces the palace." }
  - { name: Seoul Museum of Craft Art, is: museum, area: Bukchon, at: [37.5767, 126.9835], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00; Jan 1 off",
      why: "Patchwork cloths and pearl lacquer", about: "Embroidery, metalwork and furniture in a converted girls' school." }
  - { name: Seoul Museum of Art, aka: [SeMA], is: gallery, area: City Hall, at: [37.5641, 126.9738], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00; Jan 1 off",
      why: "Chun Kyung-ja's vivid portraits", about: "The city gallery keeps the front of the old Supreme Court, on the walk along the Deoksugung wall." }
  - { name: Seoullo 7017, is: park, area: City Hall, at: [37.5567, 126.9717], fame: 2, minutes: 35, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", daylight: false,
      why: "Potted trees on a 1970 overpass", about: "A footway above the tracks and the domed old Seoul Station." }
  - { name: Sungnyemun, aka: [Namdaemun], is: landmark, area: City Hall, at: [37.5600, 126.9753], fame: 2, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "Tu-Su 09:00-17:30",
      why: "The great south gate", about: "First built in 1398 and restored by traditional methods after an arson attack in 2008." }
  - { name: Seonjeongneung Royal Tombs, aka: [Seonjeongneung], is: park, area: Gangnam, at: [37.5075, 127.0505], fame: 2, minutes: 60, tags: [history, nature], setting: outdoor, price: 1, hours: "Tu-Su 06:30-17:30",
      why: "Grass burial mounds amid offices", about: "Stone officials and horses guard two kings and a queen in a pine wood." }
  - { name: Apgujeong Rodeo and Dosan Park, aka: [Dosan Park], is: shop, area: Gangnam, at: [37.5250, 127.0365], fame: 2, minutes: 80, tags: [shopping, architecture], setting: mixed, price: 0, hours: "11:00-21:00", kids: dull,
      why: "Flagship shops staged like galleries", about: "Korean eyewear, scent and streetwear labels compete around a small memorial park." }
  - { name: COEX Aquarium, aka: [Sea Life COEX], is: aquarium, area: Gangnam, at: [37.5131, 127.0587], fame: 2, minutes: 90, tags: [animals], setting: indoor, price: 2, hours: "10:00-20:00", kids: great,
      why: "A shark tunnel inside the mall", about: "Rays, seals and Korean river fish along a single winding route." }
  - { name: Goto Mall, is: shop, area: Banpo, at: [37.5063, 127.0050], fame: 1, minutes: 60, tags: [shopping], setting: indoor, price: 0, hours: "10:30-21:00",
      why: "Half a mile of cheap clothes", about: "About 600 stalls run underground beside the express bus terminal." }
  - { name: Olympic Park, is: park, area: Jamsil, at: [37.5183, 127.1153], fame: 2, minutes: 90, tags: [nature, art, sport], setting: outdoor, price: 0, hours: "05:00-22:00",
      why: "Sculpture around an earth fortress", about: "The winged Peace Gate of 1988 opens on to the grassy ramparts of a Baekje stronghold." }
  - { name: Seokchon Lake, is: park, area: Jamsil, at: [37.5098, 127.1035], fame: 2, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A ring of cherry trees", about: "A level circuit below Lotte's tower, packed when it blossoms in early April." }
  - { name: Haneul Park, is: park, area: Hongdae, at: [37.5676, 126.8855], fame: 2, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-19:00", best: sunset, effort: moderate,
      why: "Silver grass on a buried rubbish tip", about: "A plateau above the river, reached by 291 steps or an electric cart and finest in October." }
  - { name: Gilsangsa Temple, aka: [Gilsangsa], is: temple, area: Seongbuk, at: [37.5990, 126.9943], fame: 2, minutes: 45, tags: [religion, nature], setting: outdoor, price: 0, hours: "08:00-18:00", kids: dull, effort: moderate,
      why: "A pleasure house given to the monks", about: "Its owner donated the wooded grounds after reading an essay on owning nothing." }
  - { name: Seokpajeong and Seoul Museum, aka: [Seokpajeong], is: gallery, area: Buam-dong, at: [37.5950, 126.9620], fame: 2, minutes: 90, tags: [art, nature, history], setting: mixed, price: 2, hours: "We-Su 11:00-17:00",
      why: "A regent's villa behind a gallery", about: "The top floor of a private art museum leads out to a rock garden and an ancient pine." }
  - { name: Jingwansa Temple, aka: [Jingwansa], is: temple, area: Bukhansan, at: [37.6381, 126.9466], fame: 2, minutes: 70, tags: [religion, nature], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "A nunnery beside a mountain stream", about: "An easy walk from Eunpyeong's new hanok village, with a thatched teahouse at the gate." }
  - { name: Museum Kimchikan, aka: [Kimchi Museum], is: museum, area: Insadong, at: [37.5735, 126.9850], fame: 1, minutes: 45, tags: [food, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 25 off",
      why: "Everything about fermented cabbage", about: "Three small floors on jars, regional recipes and the autumn pickling season." }
  - { name: Tapgol Park, is: park, area: Insadong, at: [37.5711, 126.9883], fame: 1, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "Where the 1919 uprising began", about: "Bronze reliefs of the protests surround a 15th-century marble pagoda." }
  - { name: Dongmyo Flea Market, is: market, area: Dongdaemun, at: [37.5725, 127.0180], fame: 2, minutes: 65, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "11:00-17:00",
      why: "Dig through heaps of old jackets", about: "Pensioners and students rummage together along the walls of a shrine, above all at weekends." }
  - { name: Gyeongdong Market, aka: [Seoul Yangnyeongsi], is: market, area: Dongdaemun, at: [37.5790, 127.0390], fame: 2, minutes: 65, tags: [food, wellness, local-life], setting: mixed, price: 0, hours: "Mo-Sa 09:00-18:00", best: morning,
      why: "Streets that smell of liquorice root", about: "The country's main trade in medicinal bark, antler and ginseng, next to a big produce market." }
  - { name: Arario Museum in Space, is: gallery, area: Bukchon, at: [37.5777, 126.9883], fame: 1, minutes: 65, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-19:00", kids: dull, effort: moderate,
      why: "Nam June Paik in a brick warren", about: "Contemporary works, one artist to a room, in the ivy-covered office of the architect Kim Swoo-geun." }
  - { name: Bank of Korea Money Museum, is: museum, area: Myeongdong, at: [37.5620, 126.9807], fame: 1, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00; Dec 29-Jan 2 off",
      why: "Learn to spot a forged note", about: "Coins and games fill the granite banking hall of 1912." }
  - { name: Seosomun Shrine History Museum, is: museum, area: City Hall, at: [37.5605, 126.9688], fame: 1, minutes: 50, tags: [architecture, religion, art], setting: indoor, price: 0, hours: "Tu-Su 09:30-17:30; Jan 1 off", kids: dull,
      why: "A sunken brick court open to the sky", about: "An underground memorial on the ground where Korean Catholics were executed." }
  - { name: "Seoul Children's Grand Park", is: park, area: Seongsu, at: [37.5494, 127.0765], fame: 1, minutes: 130, tags: [animals, nature], setting: outdoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "A free zoo and room to run", about: "Playgrounds, animals and a small paid funfair on a former golf course." }
  - { name: Ewha Womans University, is: landmark, area: Hongdae, at: [37.5605, 126.9460], fame: 1, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "A glass canyon cut through a campus", about: "Dominique Perrault buried six floors either side of a long ramp; the classrooms are private." }
eateries:
  - { name: Myeongdong Kyoja, area: Myeongdong, at: [37.5625, 126.9856], cuisine: [korean, noodles], price: 1, serves: [lunch, dinner], hours: "10:30-21:00", kids: great, why: "Knife-cut noodles and fierce kimchi" }
  - { name: Hadongkwan, area: Myeongdong, at: [37.5645, 126.9850], cuisine: [korean], price: 2, serves: [breakfast, lunch], hours: "Mo-Sa 07:00-15:30", why: "Clear beef soup in brass bowls" }
  - { name: Tosokchon Samgyetang, area: Gwanghwamun, at: [37.5778, 126.9715], cuisine: [korean], price: 2, serves: [lunch, dinner], hours: "10:00-22:00", why: "Ginseng chicken in a rambling hanok" }
  - { name: Gwanghwamun Mijin, area: Gwanghwamun, at: [37.5707, 126.9799], cuisine: [korean, noodles], price: 1, serves: [lunch, dinner], hours: "10:30-21:00", why: "Cold buckwheat noodles by the tray" }
  - { name: Imun Seolnongtang, area: Insadong, at: [37.5727, 126.9839], cuisine: [korean], price: 1, serves: [breakfast, lunch, dinner], hours: "08:00-15:00,16:30-20:00", why: "Ox-bone broth for over a century" }
  - { name: Balwoo Gongyang, area: Insadong, at: [37.5739, 126.9832], cuisine: [korean, temple], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:30-15:00,18:00-21:00", book: required, kids: dull, why: "Monastic courses without garlic" }
  - { name: Osegyehyang, area: Insadong, at: [37.5749, 126.9853], cuisine: [korean], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Fr-We 11:30-15:00,17:00-21:00", why: "Everyday stews made without meat" }
  - { name: Samcheongdong Sujebi, area: Bukchon, at: [37.5845, 126.9819], cuisine: [korean], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", why: "Torn dough in anchovy stock" }
  - { name: Hwangsaengga Kalguksu, area: Bukchon, at: [37.5801, 126.9806], cuisine: [korean, dumplings], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", why: "Fat dumplings folded by the door" }
  - { name: Woo Lae Oak, area: Dongdaemun, at: [37.5682, 126.9987], cuisine: [korean, noodles], price: 3, serves: [lunch, dinner], hours: "Tu-Su 11:30-21:00", why: "Pyongyang cold noodles since 1946", tip: "Join the waiting list at the door well before you are hungry." }
  - { name: Jin Ok-hwa Halmae Dakhanmari, area: Dongdaemun, at: [37.5705, 127.0057], cuisine: [korean], price: 2, serves: [lunch, dinner], hours: "10:30-23:30", why: "A whole chicken in a dented basin" }
  - { name: Buchon Yukhoe, area: Dongdaemun, at: [37.5705, 126.9998], cuisine: [korean], price: 2, serves: [lunch, dinner], hours: "10:00-16:00,17:00-21:00", kids: dull, why: "Raw beef with pear and sesame oil" }
  - { name: Manjok Ohyang Jokbal, area: City Hall, at: [37.5633, 126.9760], cuisine: [korean], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Five-spice pig's trotters to share" }
  - { name: Mapo Jeong Daepo, area: Hongdae, at: [37.5420, 126.9520], cuisine: [korean, barbecue], price: 2, serves: [dinner], hours: "Mo-Sa 16:00-22:30", why: "Pork skirt grilled inside a moat of egg" }
  - { name: Okdongsik, area: Hongdae, at: [37.5527, 126.9145], cuisine: [korean], price: 1, serves: [lunch, dinner], hours: "11:00-15:00,17:00-20:30", why: "One pork soup at one counter" }
  - { name: Eid Halal Korean Food, area: Itaewon, at: [37.5334, 126.9967], cuisine: [korean], price: 1, serves: [lunch, dinner], diets: [halal], hours: "Tu-Sa 12:00-15:00,17:00-20:30", why: "Family bulgogi near the mosque" }
  - { name: Maple Tree House Itaewon, area: Itaewon, at: [37.5353, 126.9937], cuisine: [korean, barbecue], price: 3, serves: [lunch, dinner], hours: "11:30-15:00,17:00-22:00", why: "Charcoal barbecue for beginners" }
  - { name: Samwon Garden, area: Gangnam, at: [37.5262, 127.0335], cuisine: [korean, barbecue], price: 4, serves: [lunch, dinner], hours: "11:45-15:00,17:30-21:30", book: advised, why: "Beef ribs beside a waterfall" }
  - { name: Somunnan Seongsu Gamjatang, area: Seongsu, at: [37.5428, 127.0544], cuisine: [korean], price: 1, serves: [breakfast, lunch, dinner], hours: "24/7", why: "Pork-spine stew at any hour" }
  - { name: Jinjujip, area: Yeouido, at: [37.5208, 126.9270], cuisine: [korean, noodles], price: 1, serves: [lunch], hours: "Mo-Sa 10:00-19:00", why: "Noodles in thick chilled soya milk" }
dayTrips:
  - { name: The DMZ, aka: [Demilitarized Zone, Paju], at: [37.8895, 126.7402], by: bus, minutes: 80,
      how: "Book a coach tour and carry your passport. The sites shut on Mondays and most holidays, and the army can cancel at short notice.", about: "The fortified strip that has divided Korea since 1953.",
      sights: [
        { name: Third Infiltration Tunnel, aka: [Third Tunnel of Aggression], is: landmark, at: [37.9166, 126.6985], fame: 4, minutes: 75, tags: [history], setting: indoor, price: 3, hours: "Tu-Su 09:30-16:00", effort: hard, book: required,
          why: "Stoop along a North Korean tunnel", about: "A steep ramp drops 73 metres to a passage discovered in 1978." },
        { name: Dora Observatory, is: viewpoint, at: [37.9095, 126.7050], fame: 4, minutes: 45, tags: [history, views], setting: mixed, price: 0, hours: "Tu-Su 09:30-16:00", book: required,
          why: "Kaesong through binoculars", about: "On a clear day you can see both sides' giant flagpoles and farmers in the North." },
        { name: Imjingak, is: park, at: [37.8895, 126.7402], fame: 3, minutes: 60, tags: [history], setting: outdoor, price: 0, hours: "Tu-Su 09:00-17:00", best: morning,
          why: "A bullet-riddled engine at the wire", about: "Divided families leave ribbons here by the bridge over which prisoners came home." } ] }
  - { name: Suwon, at: [37.2820, 127.0150], by: train, minutes: 70,
      how: "Mainline trains from Seoul Station take about half an hour; continue by bus to Paldalmun.", about: "A city ringed by the walls that King Jeongjo built in the 1790s.",
      sights: [
        { name: Hwaseong Fortress, is: castle, at: [37.2888, 127.0142], fame: 4, minutes: 150, tags: [history, architecture, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate, kids: great,
          why: "Nearly six kilometres of ramparts", about: "The circuit passes four gates, a beacon tower and a field where visitors can try archery." },
        { name: Hwaseong Haenggung, is: palace, at: [37.2819, 127.0142], fame: 3, minutes: 55, tags: [history, architecture], setting: outdoor, price: 1, hours: "09:00-17:00",
          why: "The king's lodging on tomb visits", about: "Rebuilt courtyards where Jeongjo held his mother's 60th birthday feast." } ],
      eateries: [ { name: Yeonpo Galbi, at: [37.2880, 127.0170], cuisine: [korean, barbecue], price: 3, serves: [lunch, dinner], hours: "11:30-21:30", why: "Suwon's long ribs by the water gate" } ] }
  - { name: Nami Island and Gapyeong, at: [37.8000, 127.5250], by: train, minutes: 100,
      how: "Reserve the ITX from Yongsan to Gapyeong, where a tour bus links the ferry wharf and the garden.", about: "River and hill country to the north-east, at its best in autumn colour.",
      sights: [
        { name: Nami Island, aka: [Namiseom], is: park, at: [37.7915, 127.5255], fame: 4, minutes: 180, tags: [nature], setting: outdoor, price: 2, hours: "08:00-20:00", kids: great,
          why: "Avenues of redwood and ginkgo", about: "A ferry crosses to the wooded island made famous by the drama Winter Sonata." },
        { name: Garden of Morning Calm, is: garden, at: [37.7437, 127.3525], fame: 3, minutes: 110, tags: [nature], setting: outdoor, price: 1, hours: "11:00-19:00", best: afternoon,
          why: "A valley of flower gardens", about: "A horticulture professor's life work, strung with lights on winter evenings." } ] }
